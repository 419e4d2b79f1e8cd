import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Dimensions, KeyboardAvoidingView, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '../../config/theme';
import IconButton from './IconButton';
import Text from './Text';

const ANIMATION = { duration: 200 };

export interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called for a drag down, the backdrop, the close button and Android's back button. It must hide the sheet. */
  onClose: () => void;
  /** Fills the screen instead of fitting the content, for content whose height changes. */
  isFullHeight?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="pointer-events-none rounded-t-sheet bg-surface" />;
}

function Handle() {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  );
}

/** A bottom sheet. Its `Modal` confines screen readers and focus, and receives the back button. */
export default function Sheet(props: SheetProps) {
  const { isVisible, onClose, isFullHeight = false } = props;
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  // The library fails to move a sheet to the very top when the keyboard shrinks its container.
  const [containerHeight, setContainerHeight] = useState(() => Dimensions.get('window').height);
  const maxHeight = containerHeight - insets.top - GUTTER;
  // The last visible content stays mounted during the closing animation.
  const [content, setContent] = useState<SheetProps | null>(null);
  if (isVisible && content !== props) setContent(props);

  useEffect(() => {
    if (isVisible) return sheetRef.current?.snapToIndex(0);
    if (!sheetRef.current) return;
    sheetRef.current.close();
    const timer = setTimeout(() => setContent(null), ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isVisible]);

  if (!content) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={content.title}
      onRequestClose={onClose}
    >
      {/* Without tabIndex, a browser focuses a control that is still off screen and scrolls to it. */}
      <KeyboardAvoidingView behavior="padding" tabIndex={-1} className="flex-1 web:outline-none">
        <GestureHandlerRootView
          onLayout={({ nativeEvent: { layout } }) =>
            layout.height > 0 && setContainerHeight(layout.height)
          }
          style={{ flex: 1, pointerEvents: isVisible ? 'auto' : 'none' }}
        >
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION}
            maxDynamicContentSize={maxHeight}
            enableDynamicSizing={!isFullHeight}
            snapPoints={isFullHeight ? [maxHeight] : undefined}
            enablePanDownToClose
            overDragResistanceFactor={0}
            enableContentPanningGesture={false}
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
            onClose={() => isVisible && onClose()}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-3 px-gutter" style={{ paddingBottom: insets.bottom + GUTTER }}>
                <View className="-mb-1 flex-row items-center">
                  <Text variant="header" role="heading" className="flex-1">
                    {content.title}
                  </Text>
                  <IconButton
                    icon="close"
                    accessibilityLabel="Close"
                    color="secondary"
                    onPress={onClose}
                    className="-mr-2.5"
                  />
                </View>
                {content.children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
