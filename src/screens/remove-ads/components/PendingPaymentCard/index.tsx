import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { Purchase } from '@/persistence/purchase-store';
import { STATUS_MESSAGES } from '../../status-messages';
import { useCountdown } from '../../use-countdown';
import { StatusCard } from '../StatusCard';

export function PendingPaymentCard({ purchase }: { purchase: Purchase }): ReactElement {
  const { remainingTime, elapsedPercent } = useCountdown(purchase);

  return (
    <StatusCard
      message={purchase.providerRef === null ? STATUS_MESSAGES.sending : STATUS_MESSAGES.awaitingApproval}
      titleAccessory={
        <Text role="timer" className="text-body text-warning" style={{ fontVariant: ['tabular-nums'] }}>
          {remainingTime}
        </Text>
      }
    >
      <View className="mt-1 h-1 overflow-hidden rounded-full bg-track">
        <View className="h-full rounded-full bg-warning" style={{ width: `${elapsedPercent}%` }} />
      </View>
    </StatusCard>
  );
}
