import { openMmkvStorage } from '@/persistence/storage/mmkv-storage';
import { createChangeEmitter, type Subscribe } from '@/utils/change-emitter';

type DevSwitchDefinition<Option extends string> = {
  id: string;
  label: string;
  /** The first option is the default. */
  options: readonly Option[];
};

export interface DevSwitch<Option extends string = string> extends DevSwitchDefinition<Option> {
  getValue(): Option;
  setValue(value: Option): void;
  subscribe: Subscribe;
}

const storage = openMmkvStorage('dev-switches');

export const devSwitchesById = new Map<string, DevSwitch>();

// Playwright sets switches through this global.
Object.assign(globalThis, { devSwitchesById });

/** Adds a row to the dev menu that selects a fake's outcome. The choice survives a reload. */
export function defineDevSwitch<const Option extends string>(
  definition: DevSwitchDefinition<Option>,
): DevSwitch<Option> {
  const { id, options } = definition;
  const { subscribe, emitChange } = createChangeEmitter();
  const devSwitch: DevSwitch<Option> = {
    ...definition,
    getValue: () => options.find((option) => option === storage.getString(id)) ?? options[0],
    setValue(value) {
      storage.set(id, value);
      emitChange();
    },
    subscribe,
  };
  devSwitchesById.set(id, devSwitch);
  return devSwitch;
}
