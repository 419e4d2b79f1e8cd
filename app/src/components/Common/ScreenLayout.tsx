import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import OfflineNotice from './OfflineNotice';
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader';

const BACKGROUND_CLASSES = {
  background: 'bg-background',
  surface: 'bg-surface',
  transparent: 'bg-transparent',
};

interface ScreenLayoutProps extends ScreenHeaderProps {
  /** Puts `children` in a scroll view with the gutter around and between them. */
  isScrollable?: boolean;
  /** Actions that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Text of the strip shown while offline; null hides it, as screens without an account must. */
  offlineMessage?: string | null;
  background?: keyof typeof BACKGROUND_CLASSES;
  children: ReactNode;
}

/** The frame of a screen: safe areas, header, offline strip and keyboard avoidance. */
export default function ScreenLayout({
  isScrollable = false,
  footer,
  offlineMessage = "You're offline",
  background = 'background',
  children,
  ...headerProps
}: ScreenLayoutProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={isAboveTabBar ? 0 : -insets.bottom}
      className={`flex-1 ${BACKGROUND_CLASSES[background]}`}
    >
      <View style={{ height: insets.top }} />
      {(!!headerProps.title || headerProps.onBack) && <ScreenHeader {...headerProps} />}
      {offlineMessage !== null && <OfflineNotice message={offlineMessage} />}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="flex-1"
          contentContainerClassName="grow gap-gutter px-gutter pb-6 pt-2"
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {!!footer && (
        <View className="gap-2 border-t border-border bg-surface px-gutter py-3">{footer}</View>
      )}
      {!isAboveTabBar && (
        <View
          style={{ height: insets.bottom }}
          className={footer ? 'bg-surface' : 'bg-transparent'}
        />
      )}
    </KeyboardAvoidingView>
  );
}
