/** `enabled` means enabled in the system's settings but not selected. */
export type KeyboardStatus = 'notEnabled' | 'enabled' | 'active';

export interface KeyboardStatusService {
  /** Selects the setup instructions. On iOS, learned words stay inside the keyboard extension. */
  readonly platform: 'android' | 'ios';
  getStatus(): Promise<KeyboardStatus>;
  openInputSettings(): Promise<void>;
  /**
   * Android opens the input method picker. iOS has no picker and does not report the selection,
   * so there this records the user's confirmation.
   */
  selectKeyboard(): Promise<void>;
}
