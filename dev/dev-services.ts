import { Platform } from 'react-native';
import type * as DeviceServicesModule from '@/services/device-services';
import type { Services } from '@/services/services';
import { createBrowserServices, type PlatformServices } from './browser-services';
import { createDevApiClient } from './dev-api-client';
import { createFakePurchaseServices } from './fakes/purchases';
import { createFakeVoiceServices } from './fakes/voice';
import { addDevMenu } from './menu/add-dev-menu';

function createPlatformServices(): PlatformServices {
  if (Platform.OS === 'web') return createBrowserServices();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A browser throws on importing a native module.
  const { createDeviceServices }: typeof DeviceServicesModule = require('@/services/device-services');
  return createDeviceServices();
}

/** A phone keeps its real keyboard, files and share sheet. Speech, billing and ads are fakes everywhere. */
export function createDevServices(): Services {
  const platformServices = createPlatformServices();
  return {
    ...platformServices,
    apiClient: createDevApiClient(),
    purchases: createFakePurchaseServices(),
    voice: createFakeVoiceServices(),
    AppFrame: addDevMenu(platformServices.AppFrame),
  };
}
