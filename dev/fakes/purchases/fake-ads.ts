import { createHouseAds } from '@/services/purchases/house-ads';
import type { AdService } from '@/services/purchases/types';
import { defineDevSwitch } from '../../menu/dev-switch';

const adsSwitch = defineDevSwitch({ id: 'ads', label: 'Next ad', options: ['loads', 'fails'] });
const houseAds = createHouseAds();

export const fakeAds: AdService = {
  async loadBanner() {
    if (adsSwitch.getValue() === 'fails') throw new Error('The ads switch is set to fails.');
    return houseAds.loadBanner();
  },
};
