import { router, useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/services-context';
import { useToast } from '@/contexts/toast-context';
import { useStore } from '@/hooks/use-store';
import { isBlankProject, PHOTO_PROJECT_STORE } from '@/persistence/photo-project-store';
import { QUICK_MESSAGE_STORE } from '@/persistence/quick-message-store';
import { createLayers } from '@/photo-text/layers';
import { BACKGROUND_SIZES, type Background, type BackgroundFormat } from '@/photo-text/palette';
import type { Backdrop, PhotoProject } from '@/photo-text/project';
import { deletePhoto } from '@/services/photos/import-photo';
import type { UrduFont } from '@/styles/urdu-fonts';
import type { Subscribe } from '@/utils/change-emitter';
import { createId } from '@/utils/create-id';
import { getMessageFont } from '@/utils/message-font';
import { usePhotoImport, type PhotoImport } from './use-photo-import';

type PhotoStartViewModel = PhotoImport & {
  /** The text of the message that the next picture starts with. Empty for none. */
  incomingText: string;
  incomingFont: UrduFont;
  backgroundFormat: BackgroundFormat;
  drafts: PhotoProject[];
  isConfirmingDelete: boolean;
  handleDismissIncomingText: () => void;
  handleBackgroundFormatChange: (format: BackgroundFormat) => void;
  handlePickBackground: (background: Background) => void;
  handleOpenDraft: (draft: PhotoProject) => void;
  handleRequestDelete: (draft: PhotoProject) => void;
  handleConfirmDelete: () => void;
  handleCancelDelete: () => void;
  handleOpenSettings: () => void;
};

const subscribeToNothing: Subscribe = () => () => {};

/** Ignores changes while the editor covers the screen, so that its edits do not redraw the thumbnails. */
function useDrafts(): PhotoProject[] {
  const { subscribe, getProjects } = useStore(PHOTO_PROJECT_STORE);
  const projects = useSyncExternalStore(useIsFocused() ? subscribe : subscribeToNothing, getProjects);
  return useMemo(() => projects.filter((project) => !isBlankProject(project)), [projects]);
}

export function usePhotoStartViewModel(): PhotoStartViewModel {
  const { photos, system } = useServices();
  const store = useStore(PHOTO_PROJECT_STORE);
  const messageStore = useStore(QUICK_MESSAGE_STORE);
  const showToast = useToast();
  const navigation = useNavigation();
  // The route carries an id because the router decodes a parameter twice, which would alter `%20` in a text.
  const { messageId = '' } = useLocalSearchParams<{ messageId?: string }>();
  const drafts = useDrafts();
  const [backgroundFormat, setBackgroundFormat] = useState<BackgroundFormat>('square');
  const [draftToDelete, setDraftToDelete] = useState<PhotoProject | null>(null);

  const text = messageStore.getMessage(messageId)?.text ?? '';
  const font = getMessageFont(text);

  function openProject(id: string): void {
    // The user may have left during an import.
    if (navigation.isFocused()) router.navigate(`/photo-text/${id}`);
  }

  async function startProject(backdrop: Backdrop): Promise<void> {
    const id = createId();
    const layers = createLayers({ text, font, backdrop, existingLayerCount: 0, createId });
    try {
      store.deleteBlankProjects();
      store.saveProject({ ...backdrop, id, layers });
    } catch {
      showToast({ message: 'Couldn’t start a draft. Free up some space and try again.', tone: 'danger' });
      await deletePhoto(photos.files, backdrop);
      return;
    }
    openProject(id);
  }

  function handlePickBackground({ colors }: Background): void {
    // A double tap would start a second project.
    if (!navigation.isFocused()) return;
    const size = BACKGROUND_SIZES[backgroundFormat];
    void startProject({ ...size, sourceUri: null, thumbnailUri: null, backgroundColors: colors });
  }

  async function handleConfirmDelete(): Promise<void> {
    if (!draftToDelete) return;
    setDraftToDelete(null);
    try {
      await deletePhoto(photos.files, draftToDelete);
      store.deleteProject(draftToDelete.id);
      showToast({ message: 'Draft deleted' });
    } catch {
      showToast({ message: 'Couldn’t delete the draft. Try again.', tone: 'danger' });
    }
  }

  return {
    ...usePhotoImport(startProject),
    incomingText: text,
    incomingFont: font,
    backgroundFormat,
    drafts,
    isConfirmingDelete: draftToDelete !== null,
    handleDismissIncomingText: () => router.setParams({ messageId: undefined }),
    handleBackgroundFormatChange: setBackgroundFormat,
    handlePickBackground,
    handleOpenDraft: ({ id }) => openProject(id),
    handleRequestDelete: setDraftToDelete,
    handleConfirmDelete,
    handleCancelDelete: () => setDraftToDelete(null),
    handleOpenSettings: () => void system.openAppSettings(),
  };
}
