import { nativeApplicationVersion } from 'expo-application';
import { router } from 'expo-router';
import { useWebBrowser } from '@/hooks/use-web-browser';

type AboutViewModel = {
  version: string | null;
  handleOpenCredit: (url: string) => void;
  handleOpenNotices: () => void;
};

export function useAboutViewModel(): AboutViewModel {
  return {
    version: nativeApplicationVersion,
    handleOpenCredit: useWebBrowser(),
    handleOpenNotices: () => router.navigate('/license-notices'),
  };
}
