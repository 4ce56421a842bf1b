import type { ReactElement } from 'react';
import { Text, TextInput, View, type TextInputProps } from 'react-native';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { colors } from '@/styles/colors';
import { INCOGNITO_FIELD_TEST_ID } from '../fakes/keyboard/fake-input-connection';

const INPUT_PROPS_BY_LABEL: Record<string, TextInputProps> = {
  Message: { multiline: true, numberOfLines: 3 },
  Chat: { enterKeyHint: 'send' },
  'Web search': { enterKeyHint: 'search', autoCapitalize: 'none' },
  'Contact name': { enterKeyHint: 'next', autoCapitalize: 'words', autoCorrect: false },
  'Web address': { inputMode: 'url', enterKeyHint: 'go', autoCapitalize: 'none' },
  'E-mail': { inputMode: 'email', autoCapitalize: 'none' },
  Password: { secureTextEntry: true, autoCapitalize: 'none' },
  'Phone number': { inputMode: 'tel' },
  PIN: { inputMode: 'numeric', secureTextEntry: true, maxLength: 6 },
  Incognito: { testID: INCOGNITO_FIELD_TEST_ID },
};

/** Plain fields of each type, as another app would show them. */
export function KeyboardPlayground({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Keyboard playground" onBack={onClose} />
      <ScreenScrollView>
        <Text className="text-sm text-muted">Takhti opens here while it is the active system keyboard.</Text>
        {Object.entries(INPUT_PROPS_BY_LABEL).map(([label, inputProps]) => (
          <View key={label} className="gap-1.5">
            <Text className="text-sm font-semibold text-white">{label}</Text>
            <TextInput
              aria-label={label}
              selectionColor={colors.accent}
              className="rounded-control bg-card px-3.5 py-3 text-lg text-white"
              {...inputProps}
            />
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
