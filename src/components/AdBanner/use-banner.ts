import { useIsFocused } from 'expo-router';
import { use, useEffect, useState } from 'react';
import { KeyboardVisibilityContext } from '@/contexts/keyboard-visibility-context';
import { useServices } from '@/contexts/services-context';
import { useSettings } from '@/hooks/use-settings';
import type { Banner } from '@/services/purchases/types';

/** Loads a banner each time the screen gains focus. Returns null while none should be visible. */
export function useBanner(): Banner | null {
  const { ads } = useServices().purchases;
  const { adsRemoved } = useSettings().settings;
  const isKeyboardVisible = use(KeyboardVisibilityContext);
  const isActive = useIsFocused() && !adsRemoved;
  const [banner, setBanner] = useState<Banner | null>(null);

  useEffect(() => {
    if (isActive) ads.loadBanner().then(setBanner, () => setBanner(null));
  }, [ads, isActive]);

  return isActive && !isKeyboardVisible ? banner : null;
}
