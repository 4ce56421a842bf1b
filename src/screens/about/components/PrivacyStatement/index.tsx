import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { SettingSection } from '@/components/SettingSection';

const STATEMENTS: readonly { icon: IconName; text: string }[] = [
  {
    icon: 'shield-checkmark-outline',
    text: 'Nothing you type leaves this phone. Learned words, messages and photo drafts are kept only here.',
  },
  {
    icon: 'mic-outline',
    text: 'Voice uses your phone’s speech recognizer, which may work online. Urdu → English sends the spoken text to Takhti’s server, which doesn’t keep it.',
  },
  {
    icon: 'wallet-outline',
    text: 'Paying by Easy Paisa sends your mobile account number to Takhti’s server and to Easy Paisa.',
  },
  { icon: 'eye-off-outline', text: 'There are no accounts, no analytics and no ad tracking.' },
];

export function PrivacyStatement(): ReactElement {
  return (
    <SettingSection title="Privacy">
      {STATEMENTS.map(({ icon, text }) => (
        <View key={icon} className="flex-row gap-3 py-3.5">
          <Icon name={icon} size={20} color="success" />
          <Text className="flex-1 text-sm text-white">{text}</Text>
        </View>
      ))}
    </SettingSection>
  );
}
