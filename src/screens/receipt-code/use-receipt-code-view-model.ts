import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useToast } from '@/contexts/toast-context';
import { usePaymentDependencies } from '@/hooks/use-purchases';
import { receiptCodeSchema } from '@/purchases/payment-input';
import { redeemReceiptCode, type RedemptionResult } from '@/purchases/restore';
import { navigateBack } from '@/utils/navigate-back';

type ReceiptCodeViewModel = {
  codeText: string;
  error: string | undefined;
  isChecking: boolean;
  handleCodeChange: (text: string) => void;
  handleSubmit: () => void;
};

const ERROR_MESSAGES: Record<Exclude<RedemptionResult, 'restored'>, string> = {
  unknownCode: 'No payment has this code. Check it and try again.',
  notPaid: 'The payment with this code hasn’t gone through.',
  refunded: 'The payment with this code was refunded.',
  offline: 'Can’t connect. Check your connection and try again.',
};

export function useReceiptCodeViewModel(): ReceiptCodeViewModel {
  const dependencies = usePaymentDependencies();
  const navigation = useNavigation();
  const showToast = useToast();
  const [codeText, setCodeText] = useState('');
  const [error, setError] = useState<string>();
  const [isChecking, setIsChecking] = useState(false);

  function handleCodeChange(text: string): void {
    setCodeText(text);
    setError(undefined);
  }

  async function handleSubmit(): Promise<void> {
    const validation = receiptCodeSchema.safeParse(codeText);
    setError(validation.error?.issues[0].message);
    if (!validation.success || isChecking) return;

    setIsChecking(true);
    const result = await redeemReceiptCode(dependencies, validation.data);
    setIsChecking(false);
    if (result !== 'restored') {
      setError(ERROR_MESSAGES[result]);
      return;
    }
    showToast({ message: 'Purchase restored' });
    // The user may have left this screen during the request.
    if (navigation.isFocused()) navigateBack();
  }

  return { codeText, error, isChecking, handleCodeChange, handleSubmit };
}
