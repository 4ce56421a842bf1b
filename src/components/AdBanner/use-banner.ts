import { useFocusEffect } from 'expo-router';
import { use, useCallback, useState } from 'react';
import { KeyboardVisibilityContext } from '@/contexts/keyboard-visibility-context';
import { useServices } from '@/contexts/services-context';
import { useSettings } from '@/hooks/use-settings';
import type { Banner } from '@/services/purchases/types';

/** Loads a banner each time the screen gains focus. Returns null while none should be visible. */
export function useBanner(): Banner | null {
  const { ads } = useServices().purchases;
  const { adsRemoved } = useSettings().settings;
  const isKeyboardVisible = use(KeyboardVisibilityContext);
  const [banner, setBanner] = useState<Banner | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!adsRemoved) ads.loadBanner().then(setBanner, () => setBanner(null));
    }, [ads, adsRemoved]),
  );

  return adsRemoved || isKeyboardVisible ? null : banner;
}
