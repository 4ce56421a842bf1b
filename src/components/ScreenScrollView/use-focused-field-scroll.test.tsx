import { renderHook } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { useFocusedFieldScroll } from './use-focused-field-scroll';

afterEach(() => jest.restoreAllMocks());

/** Shrinks an iOS scroll view to 300 points and returns its `scrollTo` mock. */
async function shrinkScrollView({ fieldTop, fieldHeight = 50, scrollOffset = 0 }) {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_contentView, onSuccess) => onSuccess(0, fieldTop, 320, fieldHeight),
  });
  const scrollTo = jest.fn();
  const { ref, onScroll, onLayout } = (await renderHook(useFocusedFieldScroll)).result.current;
  ref.current = { getInnerViewRef: () => ({}), scrollTo };

  onScroll({ nativeEvent: { contentOffset: { y: scrollOffset } } });
  onLayout({ nativeEvent: { layout: { height: 300 } } });
  return scrollTo;
}

test('scrolls a covered field to just above the keyboard', async () => {
  expect(await shrinkScrollView({ fieldTop: 400 })).toHaveBeenCalledWith({ y: 166 });
});

test('does not scroll while the field is visible', async () => {
  expect(await shrinkScrollView({ fieldTop: 400, scrollOffset: 200 })).not.toHaveBeenCalled();
});

test('does not scroll past the top of a tall field', async () => {
  expect(await shrinkScrollView({ fieldTop: 100, fieldHeight: 600 })).toHaveBeenCalledWith({ y: 100 });
});
