import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useDraftFile } from '@/hooks/use-draft-file';
import { useStore } from '@/hooks/use-store';
import { PHOTO_PROJECT_STORE } from '@/persistence/photo-project-store';
import type { PhotoProject } from '@/photo-text/project';

type OpenedProject = {
  /** The project as it was when the route opened. */
  project: PhotoProject | undefined;
  photoUri: string | null;
  isPhotoMissing: boolean;
  handleStartOver: () => void;
};

export function useOpenedProject(): OpenedProject {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useStore(PHOTO_PROJECT_STORE);
  const project = useMemo(() => store.getProject(id), [store, id]);
  const { uri, isMissing } = useDraftFile(project?.sourceUri ?? null);

  return {
    project,
    photoUri: uri,
    isPhotoMissing: isMissing,
    handleStartOver: () => router.dismissTo('/photo-text'),
  };
}
