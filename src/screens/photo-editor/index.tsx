import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Editor } from './components/Editor';
import { useOpenedProject } from './use-opened-project';

export function PhotoEditorScreen(): ReactElement {
  const { project, photoUri, isPhotoMissing, handleStartOver } = useOpenedProject();

  if (project && !isPhotoMissing) return <Editor key={project.id} project={project} photoUri={photoUri} />;

  return (
    <Screen>
      <ScreenHeader title="Photo Text" />
      <EmptyState
        icon="image-outline"
        title={isPhotoMissing ? 'Photo not found' : 'Draft not found'}
        description={
          isPhotoMissing
            ? 'This draft’s photo is no longer on your phone.'
            : 'This draft may have been deleted.'
        }
        action={{ title: 'Choose a picture', onPress: handleStartOver }}
      />
    </Screen>
  );
}
