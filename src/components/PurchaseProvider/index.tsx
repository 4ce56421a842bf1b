import type { PropsWithChildren, ReactElement } from 'react';

export function PurchaseProvider({ children }: PropsWithChildren): ReactElement {
  return <>{children}</>;
}
