/** Every method also works from the Android keyboard, where there is no Activity. */
export interface SystemService {
  openAppSettings(): Promise<void>;
  openVoiceSettings(): Promise<void>;
  /** Brings the app to the foreground at a route, for example `/settings`. */
  openAppRoute(path: string): Promise<void>;
  /** `AppState` is not enough: on Android it reads `active` whenever the keyboard shows in any app. */
  isAppInForeground(): Promise<boolean>;
}
