import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        color="danger"
        title="Something went wrong"
        description="Your saved words, messages and drafts are safe."
        action={{ title: 'Try again', onPress: retry }}
      />
    </Screen>
  );
}
