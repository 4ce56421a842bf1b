import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';

export function NewsScreen(): ReactElement {
  return (
    <Screen isTab>
      <ScreenTitle title="News" />
    </Screen>
  );
}
