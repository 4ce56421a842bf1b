import { getCalendars, getLocales } from 'expo-localization';
import { createDeviceBilling } from './device-billing';
import { createHouseAds } from './house-ads';
import { isRegionPakistan } from './region';
import type { PurchaseServices } from './types';

export function createDevicePurchaseServices(): PurchaseServices {
  return {
    ads: createHouseAds(),
    billing: createDeviceBilling(),
    isRegionPakistan: () => isRegionPakistan(getLocales(), getCalendars()),
  };
}
