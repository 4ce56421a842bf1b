import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ProgressOverlay } from '@/components/ProgressOverlay';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { BackgroundPicker } from './components/BackgroundPicker';
import { DraftList } from './components/DraftList';
import { ImportNotice } from './components/ImportNotice';
import { IncomingTextCard } from './components/IncomingTextCard';
import { SourceTile } from './components/SourceTile';
import { usePhotoStartViewModel } from './use-photo-start-view-model';

export function PhotoStartScreen(): ReactElement {
  const {
    incomingText,
    incomingFont,
    isImporting,
    importProblem,
    backgroundFormat,
    drafts,
    isConfirmingDelete,
    handleDismissIncomingText,
    handlePickPhoto,
    handleBackgroundFormatChange,
    handlePickBackground,
    handleOpenDraft,
    handleRequestDelete,
    handleConfirmDelete,
    handleCancelDelete,
    handleOpenSettings,
  } = usePhotoStartViewModel();

  return (
    <Screen>
      <ScreenHeader title="Photo Text" />
      <ScreenScrollView>
        {incomingText !== '' && (
          <IncomingTextCard text={incomingText} font={incomingFont} onDismiss={handleDismissIncomingText} />
        )}
        <View className="flex-row gap-3">
          <SourceTile
            title="Gallery"
            description="Choose a photo"
            icon="images-outline"
            color="pink"
            onPress={() => handlePickPhoto('gallery')}
          />
          <SourceTile
            title="Camera"
            description="Take a new one"
            icon="camera-outline"
            color="blue"
            onPress={() => handlePickPhoto('camera')}
          />
        </View>
        {importProblem && <ImportNotice problem={importProblem} onOpenSettings={handleOpenSettings} />}
        <BackgroundPicker
          format={backgroundFormat}
          onFormatChange={handleBackgroundFormatChange}
          onPick={handlePickBackground}
        />
        <DraftList drafts={drafts} onOpen={handleOpenDraft} onDelete={handleRequestDelete} />
      </ScreenScrollView>
      {isImporting && <ProgressOverlay message="Opening photo…" />}
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        title="Delete this draft?"
        description="You won’t be able to edit it again. Pictures in your gallery stay there."
        confirmTitle="Delete"
        onConfirm={handleConfirmDelete}
        onCancel={handleCancelDelete}
      />
    </Screen>
  );
}
