import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { Icon } from '@/components/Icon';
import { SettingRow, type SettingRowProps } from '@/components/SettingRow';

export function LinkRow({ value, ...rowProps }: SettingRowProps & { value?: string }): ReactElement {
  return (
    <SettingRow aria-valuetext={value} {...rowProps}>
      {value !== undefined && <Text className="max-w-[40%] text-right text-sm text-muted">{value}</Text>}
      <Icon name="chevron-forward" size={18} color="muted" />
    </SettingRow>
  );
}
