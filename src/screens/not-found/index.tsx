import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title="Page not found"
        description="This link doesn’t lead anywhere in Takhti."
        action={{ title: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
