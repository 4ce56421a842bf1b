import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TOOLBAR_HEIGHT = 60;
/** The sheet slides inside a container of a fixed height, so the keyboard never moves its positions. */
export const SHEET_CONTAINER_HEIGHT = 320;
const SHEET_CONTENT_HEIGHT = 224;

export type SheetLayout = {
  openHeight: number;
  /** The distance from the container's top to the sheet's top. The sheet writes it. */
  position: SharedValue<number>;
  /** The height of the stage that the sheet and the toolbar on top of it cover. */
  coveredHeight: DerivedValue<number>;
};

export function useSheetLayout(): SheetLayout {
  const bottomInset = useSafeAreaInsets().bottom;
  const position = useSharedValue(SHEET_CONTAINER_HEIGHT);
  const coveredHeight = useDerivedValue(
    () => TOOLBAR_HEIGHT + Math.max(SHEET_CONTAINER_HEIGHT - position.get() - bottomInset, 0),
  );

  return { openHeight: SHEET_CONTENT_HEIGHT + bottomInset, position, coveredHeight };
}
