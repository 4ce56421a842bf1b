import { useState } from 'react';
import type { PaymentMethod } from '@/persistence/purchase-store';
import type { Order } from '@/purchases/checkout';
import { accountNumberSchema } from '@/purchases/payment-input';
import { formatPrice } from '@/purchases/prices';

export type PaymentFormState = {
  method: PaymentMethod;
  /** The price of `method`. */
  price: string;
  /** A price is null if its method is not offered. */
  pricesByMethod: Record<PaymentMethod, string | null>;
  accountText: string;
  accountError: string | undefined;
  handleMethodChange: (method: PaymentMethod) => void;
  handleAccountChange: (text: string) => void;
  /** Returns null and sets `accountError` if the account number is invalid. */
  validateOrder: () => Order | null;
};

/** Returns null if no method is offered. Easy Paisa is the default wherever it is offered. */
export function usePaymentForm(
  storePrice: string | null,
  easypaisaAmount: number | null,
): PaymentFormState | null {
  const [selectedMethod, setSelectedMethod] = useState<PaymentMethod>('easypaisa');
  const [accountText, setAccountText] = useState('');
  const [accountError, setAccountError] = useState<string>();

  const pricesByMethod = {
    store: storePrice,
    easypaisa: easypaisaAmount === null ? null : formatPrice(easypaisaAmount, 'PKR'),
  };
  const otherMethod = selectedMethod === 'store' ? 'easypaisa' : 'store';
  const method = pricesByMethod[selectedMethod] === null ? otherMethod : selectedMethod;
  const price = pricesByMethod[method];
  if (price === null) return null;

  function handleAccountChange(text: string): void {
    setAccountText(text);
    setAccountError(undefined);
  }

  function validateOrder(): Order | null {
    if (method === 'store' || easypaisaAmount === null) return { method: 'store' };
    const validation = accountNumberSchema.safeParse(accountText);
    setAccountError(validation.error?.issues[0].message);
    return validation.success ? { method, account: validation.data, amount: easypaisaAmount } : null;
  }

  return {
    method,
    price,
    pricesByMethod,
    accountText,
    accountError,
    handleMethodChange: setSelectedMethod,
    handleAccountChange,
    validateOrder,
  };
}
