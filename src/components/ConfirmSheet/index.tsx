import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

type ConfirmSheetProps = {
  isOpen: boolean;
  title: string;
  description: string;
  confirmTitle: string;
  cancelTitle?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before a destructive action. */
export function ConfirmSheet({
  isOpen,
  title,
  description,
  confirmTitle,
  cancelTitle = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onCancel}>
      <Text className="mb-2 text-body text-muted">{description}</Text>
      <Button variant="danger" title={confirmTitle} onPress={onConfirm} />
      <Button variant="secondary" title={cancelTitle} onPress={onCancel} />
    </Sheet>
  );
}
