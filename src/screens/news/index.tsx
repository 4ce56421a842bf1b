import type { ReactElement } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';
import { AdBanner } from '@/components/AdBanner';
import { ChipTabs } from '@/components/ChipTabs';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { colors } from '@/styles/colors';
import { EmptyNews } from './components/EmptyNews';
import { StoryRow } from './components/StoryRow';
import { useNewsViewModel } from './use-news-view-model';

const CATEGORY_TABS = [
  { value: 'national', title: 'National' },
  { value: 'international', title: 'International' },
  { value: 'sports', title: 'Sports' },
] as const;

export function NewsScreen(): ReactElement {
  const {
    category,
    stories,
    emptyReason,
    savedAt,
    isRefreshing,
    handleCategoryChange,
    handleRefresh,
    handleOpenStory,
  } = useNewsViewModel();

  return (
    <Screen isTab>
      <ScreenTitle title="Urdu News">
        <IconButton
          icon="refresh"
          label="Refresh"
          color="muted"
          disabled={isRefreshing}
          onPress={handleRefresh}
        />
      </ScreenTitle>
      <ChipTabs tabs={CATEGORY_TABS} selectedValue={category} onSelect={handleCategoryChange} />
      {savedAt !== null && (
        <View className="px-5 pb-1 pt-2">
          <Notice
            icon="cloud-offline-outline"
            color="warning"
            message={`Can’t connect. Saved at ${savedAt}`}
          />
        </View>
      )}
      <FlatList
        key={category}
        data={stories}
        renderItem={({ item }) => <StoryRow story={item} onPress={() => handleOpenStory(item.link)} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyNews reason={emptyReason} onRefresh={handleRefresh} />}
        contentContainerClassName="grow px-5"
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.accentText}
            colors={[colors.accentText]}
            progressBackgroundColor={colors.card}
          />
        }
      />
      <AdBanner />
    </Screen>
  );
}
