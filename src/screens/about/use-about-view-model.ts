import { nativeApplicationVersion } from 'expo-application';
import { useWebBrowser } from '@/hooks/use-web-browser';

type AboutViewModel = { version: string | null; handleOpenCredit: (url: string) => void };

export function useAboutViewModel(): AboutViewModel {
  return { version: nativeApplicationVersion, handleOpenCredit: useWebBrowser() };
}
