import type { Services } from '@/services/services';
import { DevMenu } from './DevMenu';

export function addDevMenu(AppFrame: Services['AppFrame']): Services['AppFrame'] {
  return function AppFrameWithDevMenu({ children }) {
    return (
      <AppFrame>
        <DevMenu>{children}</DevMenu>
      </AppFrame>
    );
  };
}
