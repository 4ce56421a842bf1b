import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/contexts/services-context';
import type { Backdrop } from '@/photo-text/project';
import { importPhoto, PhotoStorageError } from '@/services/photos/import-photo';
import type { PhotoSource, PickedPhoto } from '@/services/photos/types';

export type ImportProblem = 'cameraDenied' | 'cameraUnavailable' | 'unreadable' | 'storageFailed';

export type PhotoImport = {
  isImporting: boolean;
  importProblem: ImportProblem | null;
  handlePickPhoto: (source: PhotoSource) => void;
};

export function usePhotoImport(onImport: (backdrop: Backdrop) => Promise<void>): PhotoImport {
  const { picker, files } = useServices().photos;
  const [isImporting, setIsImporting] = useState(false);
  const [importProblem, setImportProblem] = useState<ImportProblem | null>(null);

  async function pickAndImportPhoto(source: PhotoSource): Promise<void> {
    const result = await picker.pickPhoto(source);
    if (result.status === 'picked') await onImport(await importPhoto(files, result.photo));
    else if (result.status !== 'cancelled') setImportProblem(result.status);
  }

  function trackImport(task: Promise<void>): void {
    setImportProblem(null);
    setIsImporting(true);
    task
      .catch((error) => setImportProblem(error instanceof PhotoStorageError ? 'storageFailed' : 'unreadable'))
      .finally(() => setIsImporting(false));
  }

  const handlePendingPhoto = useEffectEvent((photo: PickedPhoto | null) => {
    if (photo) trackImport(importPhoto(files, photo).then(onImport));
  });

  useEffect(() => {
    picker.takePendingPhoto().then(
      (photo) => handlePendingPhoto(photo),
      () => setImportProblem('unreadable'),
    );
  }, [picker]);

  return { isImporting, importProblem, handlePickPhoto: (source) => trackImport(pickAndImportPhoto(source)) };
}
