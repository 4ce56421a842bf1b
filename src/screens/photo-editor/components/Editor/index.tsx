import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { ProgressOverlay } from '@/components/ProgressOverlay';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Sheet } from '@/components/Sheet';
import type { Size } from '@/photo-text/geometry';
import type { PhotoProject } from '@/photo-text/project';
import { usePhotoEditorViewModel } from '../../use-photo-editor-view-model';
import { useSheetLayout } from '../../use-sheet-layout';
import { Canvas } from '../Canvas';
import { ExportCanvas } from '../ExportCanvas';
import { LayerStyleSheet } from '../LayerStyleSheet';
import { TextEntryForm } from '../TextEntryForm';
import { Toolbar } from '../Toolbar';

type EditorProps = { project: PhotoProject; photoUri: string | null };

/** The iOS back swipe would take a drag that is meant for a layer. */
const SCREEN_OPTIONS = { gestureEnabled: false };
const PROGRESS_MESSAGES = { gallery: 'Saving your picture…', share: 'Preparing to share…' };

export function Editor({ project, photoUri }: EditorProps): ReactElement {
  const {
    image,
    layers,
    selectedLayer,
    textEntry,
    canUndo,
    exportDestination,
    isSaveDenied,
    handleSelectLayer,
    handleChangeLayer,
    handleDuplicateLayer,
    handleBringToFront,
    handleDeleteLayer,
    handleUndo,
    handleAddText,
    handleEditText,
    handleSubmitText,
    handleCloseTextEntry,
    handleExport,
    handleExportCapture,
    handleExportError,
    handleOpenSettings,
    handleDismissSaveDenied,
  } = usePhotoEditorViewModel(project);
  const sheetLayout = useSheetLayout();
  const [stage, setStage] = useState<Size>();

  return (
    <View className="flex-1">
      <Stack.Screen options={SCREEN_OPTIONS} />
      <View className="flex-1" collapsable={false} aria-hidden={textEntry !== undefined}>
        <Screen>
          <ScreenHeader title="Photo Text">
            <IconButton icon="arrow-undo-outline" label="Undo" disabled={!canUndo} onPress={handleUndo} />
            <IconButton icon="share-social-outline" label="Share" onPress={() => handleExport('share')} />
            <Chip title="Save" isFilled onPress={() => handleExport('gallery')} />
          </ScreenHeader>
          <View
            testID="stage"
            className="flex-1 overflow-hidden"
            onLayout={({ nativeEvent: { layout } }) =>
              setStage({ width: layout.width, height: layout.height })
            }
          >
            {stage && (
              <Canvas
                image={image}
                stage={stage}
                coveredHeight={sheetLayout.coveredHeight}
                backgroundColors={project.backgroundColors}
                photoUri={photoUri}
                layers={layers}
                selectedId={selectedLayer?.id ?? null}
                onSelect={handleSelectLayer}
                onChange={handleChangeLayer}
                onEdit={handleEditText}
                onDelete={handleDeleteLayer}
              />
            )}
            <Toolbar
              coveredHeight={sheetLayout.coveredHeight}
              layers={layers}
              selectedLayer={selectedLayer}
              onAdd={handleAddText}
              onEdit={handleEditText}
              onDuplicate={handleDuplicateLayer}
              onBringToFront={handleBringToFront}
              onDelete={handleDeleteLayer}
            />
          </View>
        </Screen>
        <LayerStyleSheet
          layout={sheetLayout}
          image={image}
          layer={selectedLayer}
          onChange={handleChangeLayer}
          onClose={() => handleSelectLayer(null)}
        />
      </View>
      {textEntry && (
        <TextEntryForm
          initialText={textEntry.text}
          font={textEntry.font}
          onSubmit={handleSubmitText}
          onClose={handleCloseTextEntry}
        />
      )}
      {exportDestination && (
        <>
          <ExportCanvas
            backdrop={project}
            photoUri={photoUri}
            layers={layers}
            onCapture={({ uri }) => handleExportCapture(uri)}
            onError={handleExportError}
          />
          <ProgressOverlay message={PROGRESS_MESSAGES[exportDestination]} />
        </>
      )}
      <Sheet isOpen={isSaveDenied} title="Allow saving photos" onClose={handleDismissSaveDenied}>
        <Text className="mb-2 text-body text-muted">
          Takhti needs your permission to add this picture to your gallery. Your draft is safe, and you can
          still share it.
        </Text>
        <Button title="Open settings" onPress={handleOpenSettings} />
      </Sheet>
    </View>
  );
}
