import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { WordRow } from './components/WordRow';
import { useLearnedWordsViewModel } from './use-learned-words-view-model';

export function LearnedWordsScreen(): ReactElement {
  const { query, matchingWords, hasWords, handleQueryChange, handleAdd, handleDelete } =
    useLearnedWordsViewModel();
  const addAction = { title: 'Add a word', onPress: handleAdd };

  return (
    <Screen>
      <ScreenHeader title="Learned words">
        <IconButton icon="add" label="Add word" isFilled className="mr-2" onPress={handleAdd} />
      </ScreenHeader>
      {hasWords && (
        <View className="px-5 pb-2 pt-1">
          <SearchField placeholder="Search in Urdu or Roman" value={query} onChangeText={handleQueryChange} />
        </View>
      )}
      <FlatList
        data={matchingWords}
        renderItem={({ item }) => <WordRow word={item} onDelete={() => handleDelete(item)} />}
        ListEmptyComponent={
          hasWords ? (
            <EmptyState
              icon="search-outline"
              title="No matching words"
              description="Try another spelling, or add the word."
              action={addAction}
            />
          ) : (
            <EmptyState
              icon="book-outline"
              title="No learned words yet"
              description="When you pick a different suggestion, Takhti remembers it here."
              action={addAction}
            />
          )
        }
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-5 pt-1"
      />
    </Screen>
  );
}
