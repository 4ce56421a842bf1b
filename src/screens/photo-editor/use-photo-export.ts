import { useState } from 'react';
import { useServices } from '@/contexts/services-context';
import { useToast } from '@/contexts/toast-context';

type ExportDestination = 'gallery' | 'share';

export type PhotoExport = {
  /** While this is set, the view mounts an `ExportCanvas` and reports its outcome. */
  exportDestination: ExportDestination | null;
  isSaveDenied: boolean;
  handleExport: (destination: ExportDestination) => void;
  handleExportCapture: (uri: string) => void;
  handleExportError: () => void;
  handleOpenSettings: () => void;
  handleDismissSaveDenied: () => void;
};

const FAILURE_MESSAGES: Record<ExportDestination, string> = {
  gallery: 'Couldn’t save the picture. Check your free space and try again.',
  share: 'Couldn’t share the picture. Try again.',
};

export function usePhotoExport(): PhotoExport {
  const { photos, system } = useServices();
  const { exporter } = photos;
  const showToast = useToast();
  const [exportDestination, setExportDestination] = useState<ExportDestination | null>(null);
  const [isSaveDenied, setIsSaveDenied] = useState(false);

  function reportFailure(destination: ExportDestination): void {
    setExportDestination(null);
    showToast({ message: FAILURE_MESSAGES[destination], tone: 'danger' });
  }

  async function startExport(destination: ExportDestination): Promise<void> {
    if (destination === 'gallery' && !(await exporter.requestSavePermission())) {
      setIsSaveDenied(true);
      return;
    }
    // Another app reads a shared file after the share sheet closes, so it is kept until the next export.
    exporter.deleteCaptures();
    setExportDestination(destination);
  }

  async function finishExport(destination: ExportDestination, uri: string): Promise<void> {
    if (destination === 'share') {
      // `shareImage` resolves only when the share sheet closes.
      setExportDestination(null);
      await exporter.shareImage(uri);
      return;
    }
    await exporter.saveToGallery(uri);
    setExportDestination(null);
    showToast({ message: 'Saved to your gallery' });
  }

  return {
    exportDestination,
    isSaveDenied,
    handleExport(destination) {
      startExport(destination).catch(() => reportFailure(destination));
    },
    handleExportCapture(uri) {
      if (exportDestination)
        finishExport(exportDestination, uri).catch(() => reportFailure(exportDestination));
    },
    handleExportError() {
      if (exportDestination) reportFailure(exportDestination);
    },
    handleOpenSettings() {
      setIsSaveDenied(false);
      void system.openAppSettings();
    },
    handleDismissSaveDenied: () => setIsSaveDenied(false),
  };
}
