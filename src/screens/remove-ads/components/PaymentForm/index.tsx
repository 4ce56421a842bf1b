import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormField } from '@/components/FormField';
import { PlainTextInput } from '@/components/PlainTextInput';
import type { PaymentFormState } from '../../use-payment-form';
import { MethodOption } from '../MethodOption';

type PaymentFormProps = {
  form: PaymentFormState;
  /** False while a missing price may only mean that it has not been loaded. */
  arePricesLoaded: boolean;
  isLocked: boolean;
};

export function PaymentForm({ form, arePricesLoaded, isLocked }: PaymentFormProps): ReactElement {
  const { method, pricesByMethod, accountText, accountError, handleMethodChange, handleAccountChange } = form;
  // The number of a resumed payment is no longer stored.
  const hasAccountField = !isLocked || accountText !== '';

  return (
    <View role="radiogroup" aria-label="Payment method" className="gap-3">
      {(arePricesLoaded || pricesByMethod.store !== null) && (
        <MethodOption
          title="Store purchase"
          icon="card-outline"
          price={pricesByMethod.store}
          isSelected={method === 'store'}
          isLocked={isLocked}
          onSelect={() => handleMethodChange('store')}
        />
      )}
      {pricesByMethod.easypaisa !== null && (
        <MethodOption
          title="Easy Paisa"
          icon="wallet-outline"
          price={pricesByMethod.easypaisa}
          isSelected={method === 'easypaisa'}
          isLocked={isLocked}
          onSelect={() => handleMethodChange('easypaisa')}
        >
          {hasAccountField && (
            <View className="px-4 pb-4">
              <FormField label="Mobile account number" error={accountError}>
                <PlainTextInput
                  aria-label="Mobile account number"
                  placeholder="03XX XXXXXXX"
                  inputMode="tel"
                  autoComplete="tel"
                  returnKeyType="done"
                  readOnly={isLocked}
                  className="px-4"
                  value={accountText}
                  onChangeText={handleAccountChange}
                />
              </FormField>
            </View>
          )}
        </MethodOption>
      )}
    </View>
  );
}
