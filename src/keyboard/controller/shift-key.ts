import type { ShiftState } from '../layouts/types';
import type { CancelTimer, ScheduleTimer } from './types';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/** `automatic` follows the typing controller's sentence capitals. */
export type ShiftMode = ShiftState | 'automatic';

export function resolveShiftState(mode: ShiftMode, shouldCapitalize: boolean): ShiftState {
  if (mode !== 'automatic') return mode;
  return shouldCapitalize ? 'on' : 'off';
}

/** A tap shifts one character, a double tap locks, and holding the key shifts until it is released. */
export class ShiftKey {
  private mode: ShiftMode = 'automatic';
  private isHeld = false;
  private wasUsedWhileHeld = false;
  private cancelDoubleTapTimer: CancelTimer | null = null;

  constructor(private readonly scheduleTimer: ScheduleTimer) {}

  getMode(): ShiftMode {
    return this.mode;
  }

  handlePress(shouldCapitalize: boolean): void {
    const isDoubleTap = this.cancelDoubleTapTimer !== null;
    const state = resolveShiftState(this.mode, shouldCapitalize);
    this.isHeld = true;
    this.wasUsedWhileHeld = false;
    if (isDoubleTap) return this.setMode('locked');

    this.setMode(state === 'off' ? 'on' : 'off');
    if (state === 'locked') return;
    this.cancelDoubleTapTimer = this.scheduleTimer(() => this.endDoubleTap(), DOUBLE_TAP_TIMEOUT_MS);
  }

  handleRelease(): void {
    this.isHeld = false;
    if (this.wasUsedWhileHeld) this.handleEdit();
  }

  handleEdit(): void {
    this.endDoubleTap();
    if (this.isHeld) this.wasUsedWhileHeld = true;
    else if (this.mode !== 'locked') this.mode = 'automatic';
  }

  setMode(mode: ShiftMode): void {
    this.endDoubleTap();
    this.mode = mode;
  }

  private endDoubleTap(): void {
    this.cancelDoubleTapTimer?.();
    this.cancelDoubleTapTimer = null;
  }
}
