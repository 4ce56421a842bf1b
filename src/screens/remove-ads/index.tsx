import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useAnnouncement } from '@/hooks/use-announcement';
import { Checkout } from './components/Checkout';
import { HeroCard } from './components/HeroCard';
import { Receipt } from './components/Receipt';
import { useRemoveAdsViewModel } from './use-remove-ads-view-model';

export function RemoveAdsScreen(): ReactElement {
  const { adsRemoved, receipts, handleCopyCode, handleShareCode } = useRemoveAdsViewModel();
  useAnnouncement(adsRemoved ? 'Ads removed' : undefined);

  return (
    <Screen>
      <ScreenHeader title="Remove ads" />
      {adsRemoved ? (
        <ScreenScrollView>
          <HeroCard
            icon="checkmark-circle"
            iconColor="success"
            title="Ads removed"
            subtitle="Thank you for supporting Takhti."
          />
          {receipts.map((receipt) => (
            <Receipt
              key={receipt.purchaseId}
              receipt={receipt}
              onCopy={handleCopyCode}
              onShare={handleShareCode}
            />
          ))}
        </ScreenScrollView>
      ) : (
        <Checkout />
      )}
    </Screen>
  );
}
