import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { colors, getTintColor, type ColorName } from '@/styles/colors';
import { Chip } from '../Chip';
import { Icon, type IconName } from '../Icon';

type NoticeProps = {
  icon: IconName;
  color: ColorName;
  message: string;
  action?: { title: string; onPress: () => void };
};

export function Notice({ icon, color, message, action }: NoticeProps): ReactElement {
  useAnnouncement(message);

  return (
    <View
      role="alert"
      className="flex-row flex-wrap items-center justify-end gap-x-2.5 rounded-control px-3.5 py-0.5"
      style={{ backgroundColor: getTintColor(color) }}
    >
      <Icon name={icon} size={20} color={color} />
      <Text className="grow basis-32 py-2.5 text-sm" style={{ color: colors[color] }}>
        {message}
      </Text>
      {action && <Chip title={action.title} onPress={action.onPress} />}
    </View>
  );
}
