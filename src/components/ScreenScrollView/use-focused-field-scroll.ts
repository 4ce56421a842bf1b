import { useRef, type ComponentPropsWithRef, type ComponentRef } from 'react';
import { Platform, TextInput, type LayoutChangeEvent, type ScrollView } from 'react-native';

const FIELD_MARGIN = 16;

type FocusedFieldScrollProps = Pick<
  ComponentPropsWithRef<typeof ScrollView>,
  'ref' | 'onLayout' | 'onScroll'
>;

/**
 * Returns the props with which a scroll view keeps its focused field visible when a keyboard shrinks it.
 * Android's scroll view does that natively.
 */
export function useFocusedFieldScroll(): FocusedFieldScrollProps {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffsetRef = useRef(0);

  function scrollToFocusedField({ nativeEvent }: LayoutChangeEvent): void {
    const viewportHeight = nativeEvent.layout.height;
    const contentView = scrollViewRef.current?.getInnerViewRef();
    if (!contentView) return;
    // The callback is not called for a field outside `contentView`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, (_left, top, _width, height) => {
      // A field that is taller than the viewport shows its first line.
      const minOffset = Math.min(top, top + height + FIELD_MARGIN - viewportHeight);
      if (minOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }

  if (Platform.OS !== 'ios') return {};
  return {
    ref: scrollViewRef,
    onLayout: scrollToFocusedField,
    onScroll({ nativeEvent }) {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
  };
}
