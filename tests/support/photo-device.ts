import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { PHOTO_PROJECT_STORE } from '@/persistence/photo-project-store';
import { createTestProject } from './photo-fixtures';
import { createTestServices, renderApp } from './render-app';

/** Creates a file in expo-file-system's in-memory mock and returns its URI. */
export function createTemporaryFile() {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  return file.uri;
}

export async function renderPhotoText(url, projects = []) {
  const services = createTestServices();
  const store = services.stores.getStore(PHOTO_PROJECT_STORE);
  const { files } = services.photos;
  for (const project of projects) {
    store.saveProject(project);
    for (const fileName of [project.sourceUri, project.thumbnailUri].filter(Boolean)) {
      await files.deleteFile(fileName);
      await files.storeFile(createTemporaryFile(), fileName);
    }
  }
  const openAppSettings = jest.spyOn(services.system, 'openAppSettings').mockClear();
  await renderApp(url, services);
  return { store, files, openAppSettings };
}

export function fireTestIdEvent(testId, eventName, nativeEvent = {}) {
  return fireEvent(screen.getByTestId(testId, { includeHiddenElements: true }), eventName, { nativeEvent });
}

export function advanceFrames() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

export async function fireLayout(testId, width, height) {
  await fireTestIdEvent(testId, 'layout', { layout: { x: 0, y: 0, width, height } });
  await advanceFrames();
}

/** Opens a draft whose 1000 × 1000 image fills the 500 × 500 area above the toolbar. */
export async function renderEditor(projectOverrides = {}) {
  const project = createTestProject(projectOverrides);
  const result = await renderPhotoText(`/photo-text/${project.id}`, [project]);
  await fireLayout('stage', 500, 560);
  return { ...result, getLayers: () => result.store.getProject(project.id).layers };
}
