import { useState, type ReactElement } from 'react';
import { Icon, type IconName } from '@/components/Icon';
import { SettingRow } from '@/components/SettingRow';
import { SettingSection } from '@/components/SettingSection';
import { Sheet } from '@/components/Sheet';
import type { SettingOption } from '../../setting-options';
import { LinkRow } from '../LinkRow';

type ChoiceRowProps<Value> = {
  title: string;
  icon: IconName;
  options: readonly SettingOption<Value>[];
  value: Value;
  onValueChange: (value: Value) => void;
};

/** A row that opens its options in a sheet. */
export function ChoiceRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onValueChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function handleSelect(option: SettingOption<Value>): void {
    setIsSheetOpen(false);
    onValueChange(option.value);
  }

  return (
    <>
      <LinkRow title={title} icon={icon} value={selectedOption?.title} onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <SettingSection>
          {options.map((option) => (
            <SettingRow
              key={option.value}
              role="radio"
              aria-checked={option === selectedOption}
              title={option.title}
              description={option.description}
              onPress={() => handleSelect(option)}
            >
              {option === selectedOption ? (
                <Icon name="radio-button-on" color="accentText" />
              ) : (
                <Icon name="radio-button-off" color="muted" />
              )}
            </SettingRow>
          ))}
        </SettingSection>
      </Sheet>
    </>
  );
}
