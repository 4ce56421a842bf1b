import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, Text, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';

type SheetProps = PropsWithChildren<{ isOpen: boolean; title: string; onClose: () => void }>;

const styles = css.create({
  panel: {
    maxHeight: '90%',
    animationName: { from: { transform: [{ translateY: 240 }] }, to: { transform: [{ translateY: 0 }] } },
    animationDuration: 220,
    animationTimingFunction: 'ease-out',
  },
});

/** A modal that slides up. It covers toasts and the in-app keyboard, so it must hold no text input. */
export function Sheet({ isOpen, title, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();

  // An open keyboard would cover the buttons, or put them under the navigation bar by zeroing `insets.bottom`.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-black/60">
        <Pressable aria-hidden tabIndex={-1} className="flex-1" onPress={onClose} />
        <Animated.View style={styles.panel}>
          <View className="shrink rounded-t-3xl bg-surface" style={{ paddingBottom: insets.bottom }}>
            <View className="flex-row items-center pb-1 pl-5 pr-2 pt-3">
              <Text role="heading" className="flex-1 text-heading font-bold text-white">
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
            </View>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-5 pb-5"
            >
              {children}
            </ScrollView>
          </View>
        </Animated.View>
      </View>
    </Modal>
  );
}
