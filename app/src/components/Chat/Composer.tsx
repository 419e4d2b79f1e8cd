import { countCharacters, messageBodySchema, TEXT_LIMITS } from '@fairsies/contract';
import { useState } from 'react';
import { Platform, TextInput, View, type TextInputKeyPressEvent } from 'react-native';

import { FONT_SIZES } from '../../config/theme';
import { useThemeColors } from '../../hooks/useThemeColors';
import { Banner, DiscardGuard, IconButton } from '../Common';

export default function Composer({ onSend }: { onSend: (body: string) => void }) {
  const colors = useThemeColors();
  const [text, setText] = useState('');
  const { data: body, error } = messageBodySchema.safeParse(text);
  const characterCount = countCharacters(text);
  const excessCount = characterCount - TEXT_LIMITS.messageBody.max;
  const errorMessage = characterCount > 0 ? error?.issues[0]?.message : undefined;

  const handleSend = () => {
    if (!body) return;
    onSend(body);
    setText('');
  };
  // In a browser Enter sends and Shift+Enter adds a line. A phone's return key adds a line.
  const handleKeyPress = (event: TextInputKeyPressEvent) => {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (Platform.OS !== 'web' || key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    handleSend();
  };

  return (
    <>
      {!!errorMessage && (
        <Banner
          tone="error"
          message={
            excessCount > 0 ? `${errorMessage}. Remove ${excessCount} to send it.` : errorMessage
          }
        />
      )}
      <View className="flex-row items-end gap-2">
        <TextInput
          aria-label="Message"
          placeholder="Write a message"
          placeholderTextColor={colors.inactive}
          multiline
          value={text}
          onChangeText={setText}
          onKeyPress={handleKeyPress}
          style={{ fontSize: FONT_SIZES.body.fontSize }}
          className="max-h-32 min-h-touch flex-1 rounded-[22px] border border-border bg-background px-4 py-[11px] text-primary focus:border-inactive web:outline-none web:[field-sizing:content]"
        />
        <IconButton
          icon="arrow-up"
          accessibilityLabel="Send"
          variant="accent"
          isDisabled={characterCount === 0}
          onPress={handleSend}
        />
      </View>
      <DiscardGuard
        hasChanges={characterCount > 0}
        title="Discard your message?"
        message="It hasn't been sent."
      />
    </>
  );
}
