import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useAnnouncement } from '@/hooks/use-announcement';
import { ModeToggle } from './components/ModeToggle';
import { RecorderBar } from './components/RecorderBar';
import { Transcript } from './components/Transcript';
import { useVoiceViewModel } from './use-voice-view-model';

export function VoiceScreen(): ReactElement {
  const {
    state,
    errorContent,
    fullScreenError,
    micControl,
    transcriptActions,
    isEditing,
    showsRecorder,
    caption,
    hasOutput,
    handleModeSelect,
    handleCopy,
    handleShare,
    handleOpenHistory,
  } = useVoiceViewModel();
  const errorColor = errorContent?.isWarning ? 'warning' : 'accentText';
  useAnnouncement(fullScreenError?.title);

  return (
    <Screen>
      <ScreenHeader title="Voice">
        {isEditing ? (
          <Chip title="Done" isFilled onPress={() => Keyboard.dismiss()} />
        ) : (
          <IconButton icon="time-outline" label="History" onPress={handleOpenHistory} />
        )}
      </ScreenHeader>
      {showsRecorder && <ModeToggle mode={state.mode} onSelect={handleModeSelect} />}
      <ScreenScrollView contentContainerClassName="grow gap-3 px-5 pb-2">
        {fullScreenError ? (
          <EmptyState {...fullScreenError} color={errorColor} />
        ) : (
          <>
            {errorContent && <Notice {...errorContent} color={errorColor} message={errorContent.title} />}
            {state.hasHistoryWriteFailed && (
              <Notice
                icon="alert-circle-outline"
                color="danger"
                message="Couldn’t save this to your history. Copy it before you leave."
              />
            )}
            <Transcript state={state} isEditing={isEditing} {...transcriptActions} />
          </>
        )}
      </ScreenScrollView>
      {showsRecorder && (
        <RecorderBar
          micControl={micControl}
          caption={caption}
          hasOutput={hasOutput}
          onCopy={handleCopy}
          onShare={handleShare}
        />
      )}
    </Screen>
  );
}
