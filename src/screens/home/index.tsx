import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AdBanner } from '@/components/AdBanner';
import { Chip } from '@/components/Chip';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ScreenTitle } from '@/components/ScreenTitle';
import { ActiveKeyboardCard } from './components/ActiveKeyboardCard';
import { FeatureTile } from './components/FeatureTile';
import { InactiveKeyboardCard } from './components/InactiveKeyboardCard';
import { SettingsTile } from './components/SettingsTile';
import { useHomeViewModel } from './use-home-view-model';

export function HomeScreen(): ReactElement {
  const {
    needsSetup,
    hasAds,
    status,
    practiceText,
    handlePracticeTextChange,
    handleCopyPracticeText,
    handleStatusStep,
    handleOpenRoute,
  } = useHomeViewModel();

  if (needsSetup) return <Redirect href="/setup" />;

  return (
    <Screen isTab>
      <ScreenTitle title="Takhti" logo={<Logo size={44} />}>
        {hasAds && (
          <Chip
            title="Remove ads"
            icon="sparkles"
            color="accentText"
            onPress={() => handleOpenRoute('/remove-ads')}
          />
        )}
      </ScreenTitle>
      <ScreenScrollView>
        {status === null && <View className="h-44 rounded-card bg-card" />}
        {status === 'active' && (
          <ActiveKeyboardCard
            text={practiceText}
            onChangeText={handlePracticeTextChange}
            onCopy={handleCopyPracticeText}
          />
        )}
        {status !== null && status !== 'active' && (
          <InactiveKeyboardCard
            status={status}
            onStep={handleStatusStep}
            onOpenGuide={() => handleOpenRoute('/setup')}
          />
        )}
        <View className="flex-row gap-3">
          <FeatureTile
            title="Photo Text"
            urduTitle="تصویر"
            icon="image-outline"
            color="pink"
            onPress={() => handleOpenRoute('/photo-text')}
          />
          <FeatureTile
            title="Voice"
            urduTitle="آواز"
            icon="mic-outline"
            color="accentText"
            onPress={() => handleOpenRoute('/voice')}
          />
        </View>
        <View className="flex-row gap-3">
          <FeatureTile
            title="Quick Messages"
            urduTitle="پیغامات"
            icon="chatbubbles-outline"
            color="success"
            onPress={() => handleOpenRoute('/messages')}
          />
          <FeatureTile
            title="Urdu News"
            urduTitle="خبریں"
            icon="newspaper-outline"
            color="warning"
            onPress={() => handleOpenRoute('/news')}
          />
        </View>
        <SettingsTile onPress={() => handleOpenRoute('/settings')} />
      </ScreenScrollView>
      <AdBanner />
    </Screen>
  );
}
