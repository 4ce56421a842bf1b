import { createTestProject } from '@tests/support/photo-fixtures';
import { PHOTO_PROJECT_STORE } from './photo-project-store';
import { createMemoryStorage } from './storage/memory-storage';

test('reads a saved project after a restart', () => {
  const storage = createMemoryStorage();
  const project = createTestProject();

  PHOTO_PROJECT_STORE.createStore(storage).saveProject(project);

  expect(PHOTO_PROJECT_STORE.createStore(storage).getProjects()).toEqual([
    { ...project, updatedAt: expect.any(String) },
  ]);
});

test('counts only a background without text as blank', () => {
  const store = PHOTO_PROJECT_STORE.createStore(createMemoryStorage());
  store.saveProject(createTestProject({ id: 'blank', layers: [] }));
  store.saveProject(createTestProject({ id: 'photo', layers: [], sourceUri: 'photo.jpeg' }));
  store.saveProject(createTestProject({ id: 'text' }));

  store.deleteBlankProjects();

  expect(new Set(store.getProjects().map(({ id }) => id))).toEqual(new Set(['photo', 'text']));
});

test('lists the last edited draft first', () => {
  const older = createTestProject({ updatedAt: '2026-01-01T00:00:00.000Z' });
  const newer = createTestProject({ updatedAt: '2026-02-01T00:00:00.000Z' });
  const storage = createMemoryStorage({
    'v1:older': JSON.stringify(older),
    'v1:newer': JSON.stringify(newer),
  });

  expect(PHOTO_PROJECT_STORE.createStore(storage).getProjects()).toEqual([newer, older]);
});
