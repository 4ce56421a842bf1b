import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SettingRow } from '@/components/SettingRow';
import { SettingSection } from '@/components/SettingSection';
import { PrivacyStatement } from './components/PrivacyStatement';
import { CREDIT_SECTIONS } from './credits';
import { useAboutViewModel } from './use-about-view-model';

export function AboutScreen(): ReactElement {
  const { version, handleOpenCredit, handleOpenNotices } = useAboutViewModel();

  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenScrollView>
        <View className="items-center py-3">
          <Logo size={72} />
          <Text className="mt-3 text-center text-heading font-bold text-white">Takhti: Urdu Keyboard</Text>
          {version !== null && <Text className="text-sm text-muted">Version {version}</Text>}
        </View>
        <PrivacyStatement />
        {CREDIT_SECTIONS.map(({ title, credits }) => (
          <SettingSection key={title} title={title}>
            {credits.map(({ name, author, license, url }) => (
              <SettingRow
                key={name}
                role="link"
                title={name}
                description={`${author} · ${license}`}
                onPress={() => handleOpenCredit(url)}
              >
                <Icon name="open-outline" size={18} color="muted" />
              </SettingRow>
            ))}
          </SettingSection>
        ))}
        <Text className="px-1 text-caption text-muted">
          Takhti’s word statistics are computed from these sources and shared under CC BY-SA 4.0.
        </Text>
        <Button variant="secondary" title="Licence notices" onPress={handleOpenNotices} />
      </ScreenScrollView>
    </Screen>
  );
}
