import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

const HEADER_HEIGHT = 44;

type TranscriptCardProps = PropsWithChildren<{
  title: string;
  /** At a font scale of 1. */
  minTextHeight: number;
  isHighlighted?: boolean;
  actions?: ReactNode;
}>;

/** Takes a share of the free height. Its text scrolls inside it, so that notices stay in view. */
export function TranscriptCard({
  title,
  minTextHeight,
  isHighlighted = false,
  actions,
  children,
}: TranscriptCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View
      style={{ height: HEADER_HEIGHT + minTextHeight * fontScale }}
      className={`grow overflow-hidden rounded-card border bg-card ${isHighlighted ? 'border-accent' : 'border-card'}`}
    >
      <View style={{ minHeight: HEADER_HEIGHT }} className="flex-row items-center pl-4 pr-1">
        <Text className="flex-1 text-caption text-muted">{title}</Text>
        {actions}
      </View>
      {children}
    </View>
  );
}
