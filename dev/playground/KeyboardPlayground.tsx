import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function KeyboardPlayground({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Keyboard playground" onBack={onClose} />
    </Screen>
  );
}
