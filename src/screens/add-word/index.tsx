import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DiscardSheet } from '@/components/DiscardSheet';
import { FormField } from '@/components/FormField';
import { PlainTextInput } from '@/components/PlainTextInput';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { UrduTextInput } from '@/components/UrduTextInput';
import { useAddWordViewModel } from './use-add-word-view-model';

export function AddWordScreen(): ReactElement {
  const { form, errors, discardConfirmation, handleFormChange, handleSave } = useAddWordViewModel();

  return (
    <Screen>
      <ScreenHeader title="Add a word">
        <View className="mr-2">
          <Chip title="Save" isFilled onPress={handleSave} />
        </View>
      </ScreenHeader>
      <ScreenScrollView>
        <Card className="gap-3">
          <FormField label="When I type" error={errors.roman?.[0]}>
            <PlainTextInput
              aria-label="When I type"
              placeholder="sana"
              // Takhti leaves an e-mail field in Latin letters.
              inputMode="email"
              autoComplete="off"
              className="px-4"
              value={form.roman}
              onChangeText={(roman) => handleFormChange({ roman })}
            />
          </FormField>
          <FormField label="Takhti writes" error={errors.urdu?.[0]}>
            <UrduTextInput
              aria-label="Takhti writes"
              className="px-4 py-1"
              value={form.urdu}
              onChangeText={(urdu) => handleFormChange({ urdu })}
            />
          </FormField>
        </Card>
        <Text className="px-1 text-sm text-muted">
          To spell a name letter by letter, tap the globe key for the Urdu letters.
        </Text>
      </ScreenScrollView>
      <DiscardSheet {...discardConfirmation} />
    </Screen>
  );
}
