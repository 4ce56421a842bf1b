import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChipTabs } from '@/components/ChipTabs';
import { IconButton } from '@/components/IconButton';
import type { Size } from '@/photo-text/geometry';
import type { TextLayer } from '@/photo-text/project';
import { colors } from '@/styles/colors';
import type { ChangeLayer } from '../../use-photo-editor-view-model';
import { SHEET_CONTAINER_HEIGHT, type SheetLayout } from '../../use-sheet-layout';
import { ColorControls, FontControls, StrokeControls } from '../StyleControls';

type LayerStyleSheetProps = {
  layout: SheetLayout;
  image: Size;
  /** The sheet is open while there is a layer. */
  layer: TextLayer | undefined;
  onChange: ChangeLayer;
  onClose: () => void;
};

const TABS = [
  { value: 'font', title: 'Font' },
  { value: 'color', title: 'Colour' },
  { value: 'stroke', title: 'Stroke' },
] as const;
const CONTROLS_BY_TAB = { font: FontControls, color: ColorControls, stroke: StrokeControls };

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: SHEET_CONTAINER_HEIGHT,
    pointerEvents: 'box-none',
  },
  background: {
    backgroundColor: colors.surface,
    borderRadius: 0,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  handleIndicator: { width: 40, backgroundColor: colors.track },
});

export function LayerStyleSheet({
  layout,
  image,
  layer,
  onChange,
  onClose,
}: LayerStyleSheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const [tab, setTab] = useState<keyof typeof CONTROLS_BY_TAB>('font');
  const snapPoints = useMemo(() => [layout.openHeight], [layout.openHeight]);
  const isOpen = layer !== undefined;
  const Controls = CONTROLS_BY_TAB[tab];

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  return (
    <View style={styles.container} aria-hidden={!isOpen}>
      <BottomSheet
        ref={sheetRef}
        index={-1}
        snapPoints={snapPoints}
        animatedPosition={layout.position}
        // An accessible sheet would hide its controls from VoiceOver.
        accessible={false}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableOverDrag={false}
        // Removes the padding that the sheet keeps below its content for an over-drag.
        overDragResistanceFactor={0}
        enablePanDownToClose
        // A pan on the content would take the sliders' drags.
        enableContentPanningGesture={false}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handleIndicator}
        onClose={onClose}
      >
        {layer && (
          // On Android, the canvas's gestures would receive the touches on a view without a background.
          <View className="flex-1 bg-surface">
            <View className="flex-row pr-3">
              <View className="flex-1">
                <ChipTabs tabs={TABS} selectedValue={tab} onSelect={setTab} />
              </View>
              <IconButton icon="checkmark" label="Finish styling" color="accentText" onPress={onClose} />
            </View>
            <ScrollView bounces={false} contentContainerClassName="px-5 pt-1">
              <Controls
                key={layer.id}
                layer={layer}
                image={image}
                onChange={(changes, mergeKey) => onChange(layer.id, changes, mergeKey)}
              />
            </ScrollView>
          </View>
        )}
      </BottomSheet>
    </View>
  );
}
