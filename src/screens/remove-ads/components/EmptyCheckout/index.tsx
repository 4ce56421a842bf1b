import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';

type EmptyCheckoutProps = { isLoading: boolean; hasError: boolean; onRetry: () => void };

/** Replaces the payment form while no method is offered. */
export function EmptyCheckout({ isLoading, hasError, onRetry }: EmptyCheckoutProps): ReactElement {
  if (isLoading) {
    return (
      <Skeleton label="Loading the price">
        <View className="gap-3">
          <View className="h-40 rounded-card bg-card" />
          <View className="h-14 rounded-card bg-card" />
          <View className="h-14 rounded-card bg-card" />
        </View>
      </Skeleton>
    );
  }
  if (hasError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        color="warning"
        title="Couldn’t load the price"
        description="Check your connection and try again."
        action={{ title: 'Retry', onPress: onRetry }}
      />
    );
  }
  return (
    <EmptyState
      icon="card-outline"
      title="Store purchase is unavailable"
      description="Takhti can’t take a payment on this phone. If you have already paid, tap Restore."
    />
  );
}
