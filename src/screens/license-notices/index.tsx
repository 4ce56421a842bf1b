import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SettingSection } from '@/components/SettingSection';
import licenseNotices from '@assets/license-notices.json';

export function LicenseNoticesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Licence notices" />
      <ScreenScrollView>
        {licenseNotices.map(({ title, paragraphs }) => (
          <SettingSection key={title} title={title}>
            <Text className="py-4 text-caption text-muted">{paragraphs.join('\n\n')}</Text>
          </SettingSection>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
