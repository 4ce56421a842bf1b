import type { ReactElement } from 'react';
import { FlatList, Text } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ResultCard } from './components/ResultCard';
import { useVoiceHistoryViewModel } from './use-voice-history-view-model';

export function VoiceHistoryScreen(): ReactElement {
  const { results, retentionNote, handleReuse, handleCopy, handleDelete, handleOpenRecorder } =
    useVoiceHistoryViewModel();

  return (
    <Screen>
      <ScreenHeader title="Voice history" />
      {results.length === 0 ? (
        <EmptyState
          icon="time-outline"
          title="Nothing spoken yet"
          description={retentionNote}
          action={{ title: 'Back to Voice', onPress: handleOpenRecorder }}
        />
      ) : (
        <FlatList
          data={results}
          initialNumToRender={6}
          renderItem={({ item }) => (
            <ResultCard
              result={item}
              onReuse={() => handleReuse(item)}
              onCopy={() => handleCopy(item)}
              onDelete={() => handleDelete(item)}
            />
          )}
          ListFooterComponent={<Text className="text-center text-caption text-muted">{retentionNote}</Text>}
          contentContainerClassName="gap-3 px-5 pb-5"
        />
      )}
    </Screen>
  );
}
