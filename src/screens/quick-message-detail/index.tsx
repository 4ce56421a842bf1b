import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GradientCard } from '@/components/GradientCard';
import { IconButton } from '@/components/IconButton';
import { MessageText } from '@/components/MessageText';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SettingRow } from '@/components/SettingRow';
import { SettingSection } from '@/components/SettingSection';
import { useQuickMessageDetailViewModel } from './use-quick-message-detail-view-model';

export function QuickMessageDetailScreen(): ReactElement {
  const {
    message,
    handleCopy,
    handleShare,
    handlePutOnPhoto,
    handleEdit,
    handleEditAsCopy,
    handleDelete,
    handleOpenList,
  } = useQuickMessageDetailViewModel();

  if (!message) {
    return (
      <Screen>
        <ScreenHeader title="Message" />
        <EmptyState
          icon="chatbubbles-outline"
          title="Message not found"
          description="It may have been deleted."
          action={{ title: 'See all messages', onPress: handleOpenList }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={message.topic ?? 'My message'}>
        {!message.isBuiltIn && (
          <>
            <IconButton icon="create-outline" label="Edit" color="accentText" onPress={handleEdit} />
            <IconButton icon="trash-outline" label="Delete" color="danger" onPress={handleDelete} />
          </>
        )}
      </ScreenHeader>
      <ScreenScrollView>
        <GradientCard className="grow justify-center px-6 py-8">
          <MessageText message={message} variant="full" />
        </GradientCard>
        <SettingSection>
          <SettingRow
            icon="image-outline"
            title="Put on a photo"
            description="Make a card or a status"
            onPress={handlePutOnPhoto}
          />
          <SettingRow
            icon="duplicate-outline"
            title="Edit as copy"
            description="Save your version in My messages"
            onPress={handleEditAsCopy}
          />
        </SettingSection>
      </ScreenScrollView>
      <View className="flex-row gap-3 px-5 pb-4 pt-2">
        <Button
          variant="secondary"
          icon="copy-outline"
          title="Copy"
          className="flex-1"
          onPress={() => handleCopy(message.text)}
        />
        <Button
          icon="share-social-outline"
          title="Share"
          className="flex-1"
          onPress={() => handleShare(message.text)}
        />
      </View>
    </Screen>
  );
}
