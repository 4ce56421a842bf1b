import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';

type MethodOptionProps = PropsWithChildren<{
  title: string;
  icon: IconName;
  /** Null if the method is unavailable. */
  price: string | null;
  isSelected: boolean;
  isLocked: boolean;
  onSelect: () => void;
}>;

/** A radio card. `children` are the method's fields, shown while it is selected. */
export function MethodOption({
  title,
  icon,
  price,
  isSelected,
  isLocked,
  onSelect,
  children,
}: MethodOptionProps): ReactElement {
  const isAvailable = price !== null;

  return (
    <View className={`rounded-card border bg-card ${isSelected ? 'border-accent' : 'border-card'}`}>
      {/* Touchable would dim a disabled option, whose text must stay readable. */}
      <Pressable
        role="radio"
        aria-label={`${title}, ${price ?? 'unavailable'}`}
        aria-checked={isSelected}
        disabled={isLocked || !isAvailable}
        className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:opacity-70"
        onPress={onSelect}
      >
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          color={isSelected ? 'accentText' : 'muted'}
        />
        <View className="flex-1">
          <Text className={`text-label font-bold ${isAvailable ? 'text-white' : 'text-muted'}`}>{title}</Text>
          {!isAvailable && <Text className="text-caption text-muted">Unavailable on this phone</Text>}
        </View>
        {isAvailable && !isSelected && <Text className="text-sm text-muted">{price}</Text>}
        <Icon name={icon} color="muted" />
      </Pressable>
      {isSelected && children}
    </View>
  );
}
