import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';

export function QuickMessagesScreen(): ReactElement {
  return (
    <Screen isTab>
      <ScreenTitle title="QuickMessages" />
    </Screen>
  );
}
