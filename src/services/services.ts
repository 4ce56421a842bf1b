import type { AxiosInstance } from 'axios';
import type { ComponentType, PropsWithChildren } from 'react';
import type { StoreRegistry } from '@/persistence/store-registry';
import type { KeyboardStatusService } from './keyboard-status/types';
import type { KeyboardServices } from './keyboard/types';
import type { PhotoServices } from './photos/types';
import type { PurchaseServices } from './purchases/types';
import type { SystemService } from './system/types';
import type { TextSharingService } from './text-sharing';
import type { VoiceServices } from './voice/types';
import type { WebBrowserService } from './web-browser';

/** Everything that reaches outside JavaScript. An entry point creates one and passes it to `registerApp`. */
export type Services = {
  stores: StoreRegistry;
  apiClient: AxiosInstance;
  system: SystemService;
  textSharing: TextSharingService;
  webBrowser: WebBrowserService;
  keyboardStatus: KeyboardStatusService;
  keyboard: KeyboardServices;
  photos: PhotoServices;
  purchases: PurchaseServices;
  voice: VoiceServices;
  /** Connects the keyboard to the operating system. Called once, possibly while no screen is open. */
  startKeyboardHost: (services: Services) => void;
  /** Keeps its children above the system keyboard and provides `KeyboardVisibilityContext`. */
  AppFrame: ComponentType<PropsWithChildren>;
};
