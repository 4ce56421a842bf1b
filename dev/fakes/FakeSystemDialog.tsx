import { useSyncExternalStore, type ReactElement } from 'react';
import { Image, Text } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { getSystemDialog, setSystemDialog, subscribeToSystemDialog } from './system-dialog';

export function FakeSystemDialog(): ReactElement | null {
  const content = useSyncExternalStore(subscribeToSystemDialog, getSystemDialog);
  if (!content) return null;
  const { title, message, imageUri, body, action, onClose } = content;

  function handleActionPress(): void {
    setSystemDialog(null);
    action?.onPress();
  }

  function handleClose(): void {
    setSystemDialog(null);
    onClose?.();
  }

  return (
    <Sheet isOpen title={title} onClose={handleClose}>
      <Text className="text-caption font-bold text-warning">Simulated system screen</Text>
      <Text className="text-body text-white">{message}</Text>
      {imageUri !== undefined && (
        <Image aria-label={message} source={{ uri: imageUri }} resizeMode="contain" className="h-64" />
      )}
      {body}
      {action && <Button title={action.title} onPress={handleActionPress} />}
    </Sheet>
  );
}
