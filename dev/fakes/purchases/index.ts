import type { PurchaseServices } from '@/services/purchases/types';
import { defineDevSwitch } from '../../menu/dev-switch';
import { defineServerOutcomeSwitch } from '../../menu/server-outcome-switch';
import { fakeAds } from './fake-ads';
import { fakeBilling } from './fake-billing';

const regionSwitch = defineDevSwitch({ id: 'region', label: 'Region', options: ['PK', 'other'] });

defineServerOutcomeSwitch({
  id: 'easypaisa',
  label: 'Easy Paisa',
  options: ['paid', 'low_balance', 'no_account', 'failed', 'paid_late', 'never_answers', 'reversed'],
});

export function createFakePurchaseServices(): PurchaseServices {
  return { ads: fakeAds, billing: fakeBilling, isRegionPakistan: () => regionSwitch.getValue() === 'PK' };
}
