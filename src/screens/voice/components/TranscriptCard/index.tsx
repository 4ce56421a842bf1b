import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';

type TranscriptCardProps = PropsWithChildren<{
  title: string;
  minHeight: number;
  isHighlighted?: boolean;
  actions?: ReactNode;
}>;

/** Takes a share of the free height. Its text scrolls inside it, so that notices stay in view. */
export function TranscriptCard({
  title,
  minHeight,
  isHighlighted = false,
  actions,
  children,
}: TranscriptCardProps): ReactElement {
  return (
    <View
      style={{ height: minHeight }}
      className={`grow overflow-hidden rounded-card border bg-card ${isHighlighted ? 'border-accent' : 'border-card'}`}
    >
      <View className="min-h-11 flex-row items-center pl-4 pr-1">
        <Text className="flex-1 text-caption text-muted">{title}</Text>
        {actions}
      </View>
      {children}
    </View>
  );
}
