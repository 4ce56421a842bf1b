import { usePurchases } from '@/hooks/use-purchases';
import { useSettings } from '@/hooks/use-settings';
import { useTextSharing } from '@/hooks/use-text-sharing';
import { isPaid } from '@/purchases/entitlement';
import { buildReceipt, type ReceiptDetails } from './receipt';

type RemoveAdsViewModel = {
  adsRemoved: boolean;
  /** Empty while `adsRemoved` is true only if the purchase record is unreadable. */
  receipts: ReceiptDetails[];
  handleCopyCode: (code: string) => void;
  handleShareCode: (code: string) => void;
};

export function useRemoveAdsViewModel(): RemoveAdsViewModel {
  const { settings } = useSettings();
  const { copyText, shareText } = useTextSharing();
  const paidPurchases = usePurchases().filter(isPaid);

  return {
    adsRemoved: settings.adsRemoved,
    receipts: paidPurchases.map(buildReceipt).filter((receipt) => receipt !== null),
    handleCopyCode: copyText,
    handleShareCode: shareText,
  };
}
