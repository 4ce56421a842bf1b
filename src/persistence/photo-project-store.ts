import { photoProjectSchema, type PhotoProject } from '@/photo-text/project';
import type { Subscribe } from '@/utils/change-emitter';
import { compareNewestFirst, createRecordCollection } from './record-collection';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { StoreDefinition } from './store-registry';

export type PhotoProjectStore = {
  getProject: (id: string) => PhotoProject | undefined;
  /** Returns the projects, last edited first, as the same array until one changes. */
  getProjects: () => readonly PhotoProject[];
  saveProject: (project: Omit<PhotoProject, 'updatedAt'>) => void;
  deleteProject: (id: string) => void;
  deleteBlankProjects: () => void;
  subscribe: Subscribe;
};

/** A background with no text holds nothing of the user's. */
export function isBlankProject({ sourceUri, layers }: PhotoProject): boolean {
  return sourceUri === null && layers.length === 0;
}

function createPhotoProjectStore(storage: KeyValueStorage): PhotoProjectStore {
  const records = createRecordCollection(storage, photoProjectSchema, (first, second) =>
    compareNewestFirst(first.updatedAt, second.updatedAt),
  );

  return {
    getProject: records.getRecord,
    getProjects: records.getRecords,
    saveProject: (project) =>
      records.saveRecord(project.id, { ...project, updatedAt: new Date().toISOString() }),
    deleteProject: records.deleteRecord,
    deleteBlankProjects() {
      for (const { id } of records.getRecords().filter(isBlankProject)) records.deleteRecord(id);
    },
    subscribe: records.subscribe,
  };
}

export const PHOTO_PROJECT_STORE: StoreDefinition<PhotoProjectStore> = {
  storageId: 'photo-projects',
  createStore: createPhotoProjectStore,
};
