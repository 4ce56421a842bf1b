import { createApiClient } from '@/api/client';
import { createChangeEmitter } from '@/utils/change-emitter';
import { getDevServerUrl } from '../dev-api-client';
import { devSwitchesById, type DevSwitch } from './dev-switch';

const OUTCOMES_PATH = '/dev/outcomes';

type ServerOutcomes = Record<'easypaisa' | 'translation', string>;

type ServerOutcomeSwitchDefinition = Pick<DevSwitch, 'label' | 'options'> & { id: keyof ServerOutcomes };

/**
 * Adds a row to the dev menu that selects the outcome of one of the server's fakes. Only the server
 * stores the value: the row reads it when the menu opens and writes it when an option is pressed, so
 * loading the app never overwrites an outcome that a test has set.
 */
export function defineServerOutcomeSwitch(definition: ServerOutcomeSwitchDefinition): void {
  const { id, options } = definition;
  const { subscribe, emitChange } = createChangeEmitter();
  let outcome = options[0];

  async function requestOutcome(method: 'get' | 'put', data?: Partial<ServerOutcomes>): Promise<void> {
    // A separate client keeps the menu working while the Network switch is set to offline.
    const apiClient = createApiClient(getDevServerUrl());
    const response = await apiClient.request<ServerOutcomes>({ url: OUTCOMES_PATH, method, data });
    outcome = response.data[id];
    emitChange();
  }

  devSwitchesById.set(id, {
    ...definition,
    getValue: () => outcome,
    setValue: (value) => void requestOutcome('put', { [id]: value }).catch(console.warn),
    subscribe(listener) {
      requestOutcome('get').catch(console.warn);
      return subscribe(listener);
    },
  });
}
