import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useAnnouncement } from '@/hooks/use-announcement';
import { colors, getTintColor } from '@/styles/colors';
import type { StatusMessage } from '../../status-messages';

type StatusCardProps = PropsWithChildren<{ message: StatusMessage; titleAccessory?: ReactNode }>;

export function StatusCard({ message, titleAccessory, children }: StatusCardProps): ReactElement {
  const { icon, color, title, description, receiptCode } = message;
  useAnnouncement(`${title}. ${description}`);

  return (
    <View className="gap-2 rounded-card p-4" style={{ backgroundColor: getTintColor(color) }}>
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={20} color={color} />
        <Text role="alert" className="flex-1 text-body font-bold" style={{ color: colors[color] }}>
          {title}
        </Text>
        {titleAccessory}
      </View>
      <Text className="text-sm text-white/75">{description}</Text>
      {receiptCode !== undefined && (
        <View>
          <Text className="text-caption text-white/75">Receipt code</Text>
          <Text selectable className="text-sm font-bold text-white">
            {receiptCode}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}
