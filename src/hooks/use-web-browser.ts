import { useServices } from '@/contexts/services-context';
import { useToast } from '@/contexts/toast-context';

/** Returns a function that opens a URL in the in-app browser and reports a failure in a toast. */
export function useWebBrowser(): (url: string) => void {
  const { webBrowser } = useServices();
  const showToast = useToast();

  return (url) =>
    webBrowser
      .openUrl(url)
      .catch(() =>
        showToast({ message: 'Couldn’t open the link. Check that a browser is installed.', tone: 'danger' }),
      );
}
