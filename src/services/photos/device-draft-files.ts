import { File, Paths } from 'expo-file-system';
import type { DraftFiles } from './types';

function getDraftFile(fileName: string): File {
  return new File(Paths.document, 'photo-drafts', fileName);
}

export const deviceDraftFiles: DraftFiles = {
  async storeFile(temporaryUri, fileName) {
    const file = getDraftFile(fileName);
    file.parentDirectory.create({ idempotent: true });
    await new File(temporaryUri).move(file);
  },
  async getFileUri(fileName) {
    const file = getDraftFile(fileName);
    return file.exists ? file.uri : null;
  },
  async deleteFile(fileName) {
    const file = getDraftFile(fileName);
    if (file.exists) file.delete();
  },
};
