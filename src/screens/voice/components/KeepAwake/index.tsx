import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the display on while mounted. The display timeout would otherwise end a long dictation. */
export function KeepAwake(): null {
  useKeepAwake('dictation', { suppressDeactivateWarnings: true });
  return null;
}
