import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';

export function SettingsScreen(): ReactElement {
  return (
    <Screen isTab>
      <ScreenTitle title="Settings" />
    </Screen>
  );
}
