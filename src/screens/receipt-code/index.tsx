import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { PlainTextInput } from '@/components/PlainTextInput';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useReceiptCodeViewModel } from './use-receipt-code-view-model';

export function ReceiptCodeScreen(): ReactElement {
  const { codeText, error, isChecking, handleCodeChange, handleSubmit } = useReceiptCodeViewModel();

  return (
    <Screen>
      <ScreenHeader title="Restore with a code" />
      <ScreenScrollView>
        <Card className="gap-4">
          <FormField label="Receipt code" error={error}>
            <PlainTextInput
              aria-label="Receipt code"
              placeholder="20 letters and digits"
              // Takhti leaves an e-mail field in Latin letters.
              inputMode="email"
              autoCapitalize="characters"
              autoComplete="off"
              returnKeyType="done"
              className="px-2.5"
              value={codeText}
              onChangeText={handleCodeChange}
              onSubmitEditing={handleSubmit}
            />
          </FormField>
          <Button title="Restore purchase" isLoading={isChecking} onPress={handleSubmit} />
        </Card>
        <Text className="px-1 text-sm text-muted">
          Takhti showed this code after you paid from your mobile account. A store purchase needs no code:
          sign in to the same store account and tap Restore.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
