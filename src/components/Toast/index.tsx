import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { ToastOptions } from '@/contexts/toast-context';
import { Button } from '../Button';
import { Icon } from '../Icon';

const ICON_BY_TONE = {
  success: { name: 'checkmark-circle', color: 'success' },
  info: { name: 'information-circle', color: 'accentText' },
  danger: { name: 'alert-circle', color: 'danger' },
} as const;

export function Toast({ message, tone = 'success', action }: ToastOptions): ReactElement {
  return (
    <View
      role="status"
      className="flex-row items-center gap-2.5 rounded-control border border-track bg-divider pl-4"
      style={{ pointerEvents: action ? 'auto' : 'none' }}
    >
      <Icon {...ICON_BY_TONE[tone]} size={20} />
      <Text className="flex-1 py-3.5 pr-3 text-body text-white">{message}</Text>
      {action && <Button variant="text" title={action.title} onPress={action.onPress} />}
    </View>
  );
}
