import type { ReactElement } from 'react';
import type { DiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { ConfirmSheet } from '../ConfirmSheet';

export function DiscardSheet(confirmation: DiscardConfirmation): ReactElement {
  return (
    <ConfirmSheet
      title="Discard changes?"
      description="What you typed hasn’t been saved."
      confirmTitle="Discard"
      cancelTitle="Keep editing"
      {...confirmation}
    />
  );
}
