import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardController } from '../controller';
import { KEYBOARD_THEMES } from '../controller/scene/themes';
import { getFrameStyle } from './frame-style';
import { GridView } from './GridView';
import { LayerView } from './LayerView';
import { TouchArea } from './TouchArea';
import { VoiceOverlay } from './voice/VoiceOverlay';

type KeyboardViewProps = {
  controller: KeyboardController;
  /** The height of the empty strip below the keys, for a host that does not clear the home bar itself. */
  bottomInset?: number;
};

/**
 * Draws the controller's scene. On Android it also runs in a surface without an Activity, so nothing
 * below it may use the router, Dimensions, Appearance, safe areas, Modal or TextInput.
 */
export function KeyboardView({ controller, bottomInset = 0 }: KeyboardViewProps): ReactElement {
  const scene = useSyncExternalStore(controller.subscribe, () => controller.getScene());
  const { height, backgroundColor, header, keys, grid, overlay, isOverlayModal, voiceSession } = scene;

  return (
    <View
      testID="keyboard"
      // The direction keeps an Urdu system locale from mirroring the keys.
      style={{
        direction: 'ltr',
        overflow: 'hidden',
        height: height + bottomInset,
        paddingBottom: bottomInset,
        backgroundColor,
      }}
      onLayout={({ nativeEvent }) => controller.updateViewport({ width: nativeEvent.layout.width })}
    >
      <TouchArea controller={controller}>
        <LayerView layer={header} controller={controller} isAccessible={!isOverlayModal} />
        <LayerView layer={keys} controller={controller} isAccessible={!isOverlayModal} />
      </TouchArea>
      {grid && (
        <View aria-hidden={isOverlayModal} style={getFrameStyle(grid.frame)}>
          <GridView key={`${grid.id}-${grid.columnCount}`} grid={grid} controller={controller} />
        </View>
      )}
      {isOverlayModal ? (
        <TouchArea controller={controller}>
          <LayerView layer={overlay} controller={controller} isAccessible />
        </TouchArea>
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.pressOverlay]}>
          <LayerView layer={overlay} controller={controller} isAccessible={false} />
        </View>
      )}
      {voiceSession && (
        <VoiceOverlay
          key={voiceSession.id}
          theme={KEYBOARD_THEMES[scene.themeName]}
          isIncognito={voiceSession.isIncognito}
          onInsert={(text) => controller.insertDictation(voiceSession.id, text)}
          onClose={() => controller.closePanel()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pressOverlay: { pointerEvents: 'none' } });
