import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ColorName } from '../../config/theme';
import type { ToastType } from '../../utils/showToast';
import Icon, { type IconName } from './Icon';
import Text from './Text';

const VISIBILITY_MS = 5000;

interface ToastCardProps extends ToastConfigParams<unknown> {
  icon: IconName;
  color: ColorName;
}

function ToastCard({ icon, color, isVisible, text1, text2, onPress }: ToastCardProps) {
  // The library keeps a hidden toast mounted off screen, where screen readers would still find it.
  if (!isVisible) return null;

  return (
    <View role="status" testID="toast" className="w-full px-gutter">
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-control flex-row items-center gap-3 rounded-card border border-border bg-surface px-gutter py-3 shadow-lg shadow-black/20 active:opacity-80"
      >
        <Icon name={icon} size={24} color={color} />
        <View className="flex-1">
          <Text variant="label">{text1}</Text>
          {!!text2 && (
            <Text variant="small" color="secondary" numberOfLines={2}>
              {text2}
            </Text>
          )}
        </View>
      </Pressable>
    </View>
  );
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  info: (params) => <ToastCard {...params} icon="information-circle" color="secondary" />,
  success: (params) => <ToastCard {...params} icon="checkmark-circle" color="fair" />,
  error: (params) => <ToastCard {...params} icon="alert-circle" color="error" />,
  match: (params) => <ToastCard {...params} icon="heart" color="accent" />,
};

/** Renders the toasts of `showToast`. Mount it once, after the navigator. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} visibilityTime={VISIBILITY_MS} />;
}
