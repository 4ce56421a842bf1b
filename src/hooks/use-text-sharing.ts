import { useMemo } from 'react';
import { useServices } from '@/contexts/services-context';
import { useToast } from '@/contexts/toast-context';
import type { TextSharingService } from '@/services/text-sharing';

/** Returns Copy and Share actions that report their outcome in a toast and never reject. */
export function useTextSharing(): TextSharingService {
  const { textSharing } = useServices();
  const showToast = useToast();

  return useMemo(
    () => ({
      copyText: (text) =>
        textSharing.copyText(text).then(
          () => showToast({ message: 'Copied' }),
          () => showToast({ message: 'Couldn’t copy. Try again.', tone: 'danger' }),
        ),
      shareText: (text) =>
        textSharing
          .shareText(text)
          .catch(() => showToast({ message: 'Couldn’t share. Try again.', tone: 'danger' })),
    }),
    [textSharing, showToast],
  );
}
