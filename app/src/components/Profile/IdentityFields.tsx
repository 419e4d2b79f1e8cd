import { useController } from 'react-hook-form';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { COLORS } from '../../config/theme';
import type { ProfileForm } from '../../hooks/useProfileForm';
import { Avatar, Button, ErrorBanner, Icon, TextField } from '../Common';

interface IdentityFieldsProps {
  profile: ProfileForm;
  onSubmit?: () => void;
}

export default function IdentityFields({
  profile: { form, avatarUpload },
  onSubmit,
}: IdentityFieldsProps) {
  const { field: avatar } = useController({ control: form.control, name: 'avatar' });
  const { field: name, fieldState } = useController({ control: form.control, name: 'displayName' });
  const { url } = avatar.value;

  const handleNameChange = (displayName: string) => {
    name.onChange(displayName);
    if (fieldState.error) void form.trigger('displayName');
  };

  return (
    <>
      <View className="items-center">
        <Pressable
          role="button"
          aria-label={url ? 'Change photo' : 'Add a photo'}
          aria-busy={avatarUpload.isPending}
          disabled={avatarUpload.isPending}
          onPress={() => avatarUpload.mutate()}
          className="active:opacity-70"
        >
          <Avatar name={name.value} url={url} size={120} />
          <View className="absolute bottom-0 right-0 h-10 w-10 items-center justify-center rounded-full border-[3px] border-surface bg-accent">
            {avatarUpload.isPending ? (
              <ActivityIndicator color={COLORS.light.white} aria-hidden />
            ) : (
              <Icon name="camera" size={18} color="white" />
            )}
          </View>
        </Pressable>
        {url !== null && (
          <Button
            label="Remove photo"
            variant="plain"
            size="small"
            onPress={() => avatar.onChange({ url: null, key: null })}
          />
        )}
      </View>
      <ErrorBanner error={avatarUpload.error} />
      <TextField
        label="Display name"
        placeholder="Your first name is enough"
        value={name.value}
        error={fieldState.error?.message}
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={handleNameChange}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
