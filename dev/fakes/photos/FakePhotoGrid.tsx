import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactElement } from 'react';
import { Image, Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { Touchable } from '@/components/Touchable';
import type { PickedPhoto } from '@/services/photos/types';

export type PhotoChoice = { name: string; previewUri: string; getPhoto: () => PickedPhoto };

type FakePhotoGridProps = { choices: PhotoChoice[]; onPick: (photo: PickedPhoto) => void };

export function FakePhotoGrid({ choices, onPick }: FakePhotoGridProps): ReactElement {
  async function handleChooseFile(): Promise<void> {
    const result = await launchImageLibraryAsync({ mediaTypes: 'images' });
    if (!result.canceled) onPick(result.assets[0]);
  }

  return (
    <>
      <View className="-m-1 flex-row flex-wrap">
        {choices.map(({ name, previewUri, getPhoto }) => (
          <Touchable
            key={name}
            aria-label={name}
            className="w-1/3 gap-1 p-1"
            onPress={() => onPick(getPhoto())}
          >
            <Image source={{ uri: previewUri }} className="aspect-square rounded-control" />
            <Text className="text-center text-caption text-muted">{name}</Text>
          </Touchable>
        ))}
      </View>
      <Button
        variant="secondary"
        icon="folder-open-outline"
        title="Choose a file"
        onPress={handleChooseFile}
      />
    </>
  );
}
