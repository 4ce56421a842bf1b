import { getDistanceToFrame, type Point } from '../layouts/frame';
import type { Control, ControlAction, Popup } from './control';
import type { CancelTimer, KeyboardTouch, ScheduleTimer } from './types';

const POPUP_DELAY_MS = 350;
const LONG_PRESS_DELAY_MS = 500;
const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 50;

/** How far a finger can drift before it selects another key or popup option. */
const TOUCH_SLOP = 8;
/** How far a finger must leave a control to cancel its press. */
const CANCEL_DISTANCE = 40;
const CURSOR_SLIDE_START_DISTANCE = 20;
const CURSOR_STEP_DISTANCE = 10;

/** One finger on a control, as the overlay draws it. */
export type Press = { control: Control; popup: Popup | null; selectedOptionIndex: number };

type Pointer = Press & {
  /** Where the current gesture measures its movement from. */
  origin: Point;
  /** A `tap` performs the control's action on release. A `consumed` press has already acted. */
  gesture: 'tap' | 'popup' | 'cursorSlide' | 'consumed';
  cancelTimer: CancelTimer | null;
};

type TouchDelegate = {
  scheduleTimer: ScheduleTimer;
  findControl: (point: Point) => Control | undefined;
  createPopup: (control: Control) => Popup;
  supportsAction: (action: ControlAction) => boolean;
  performAction: (action: ControlAction) => void;
  repeatBackspace: () => void;
  releaseShift: () => void;
  /** `stepCount` is positive towards the right of the screen. */
  slideCursor: (stepCount: number, isFirstStep: boolean) => void;
  playFeedback: () => void;
  onPressesChange: () => void;
};

/** Turns the raw touches of any number of fingers into actions, in the order that the fingers landed. */
export class TouchTracker {
  /** Oldest first. */
  private readonly pointersById = new Map<number, Pointer>();
  private presses: readonly Press[] = [];

  constructor(private readonly delegate: TouchDelegate) {}

  /** Returns the same array until a press changes. */
  getPresses(): readonly Press[] {
    return this.presses;
  }

  handleTouch(touch: KeyboardTouch): void {
    const pointer = this.pointersById.get(touch.id);
    if (touch.phase === 'start') this.startPointer(touch);
    else if (touch.phase === 'cancel') this.removePointer(touch.id);
    else if (pointer && touch.phase === 'move') this.movePointer(pointer, touch);
    else if (pointer) this.endPointer(pointer, touch.id);
  }

  cancelTouches(): void {
    for (const id of this.pointersById.keys()) this.removePointer(id);
  }

  private startPointer(touch: KeyboardTouch): void {
    // A host reuses an id without ending it if the view was detached during a touch.
    this.removePointer(touch.id);
    if (this.pointersById.size > 0 && this.delegate.findControl(touch)) this.consumePointers();
    const control = this.delegate.findControl(touch);
    if (!control) return;

    const pointer: Pointer = {
      control,
      popup: null,
      selectedOptionIndex: 0,
      origin: touch,
      gesture: 'tap',
      cancelTimer: null,
    };
    this.pointersById.set(touch.id, pointer);
    this.delegate.playFeedback();

    const actionType = control.action.type;
    if (actionType === 'backspace' || actionType === 'shift') this.performPendingAction(pointer);
    if (actionType === 'backspace') this.scheduleRepeat(pointer, REPEAT_DELAY_MS);
    else this.scheduleLongPress(pointer);
    this.publishPresses();
  }

  private movePointer(pointer: Pointer, touch: KeyboardTouch): void {
    const isOnlyOnSpace = pointer.control.action.type === 'space' && this.pointersById.size === 1;
    if (pointer.popup) this.selectPopupOption(pointer, pointer.popup, touch);
    else if (isOnlyOnSpace && pointer.gesture !== 'consumed') this.slideCursor(pointer, touch);
    else this.updatePressedControl(pointer, touch);
  }

  private endPointer(pointer: Pointer, id: number): void {
    this.performPendingAction(pointer);
    this.removePointer(id);
  }

  /** Call before a new finger's hit test, because a key that is still down can change the page. */
  private consumePointers(): void {
    for (const pointer of this.pointersById.values()) {
      pointer.cancelTimer?.();
      this.performPendingAction(pointer);
    }
  }

  private performPendingAction(pointer: Pointer): void {
    const { gesture, control, popup, selectedOptionIndex } = pointer;
    if (gesture !== 'tap' && gesture !== 'popup') return;
    pointer.gesture = 'consumed';
    pointer.popup = null;
    this.delegate.performAction((popup?.options[selectedOptionIndex] ?? control).action);
  }

  private removePointer(id: number): void {
    const pointer = this.pointersById.get(id);
    if (!pointer) return;
    pointer.cancelTimer?.();
    this.pointersById.delete(id);
    if (pointer.control.action.type === 'shift') this.delegate.releaseShift();
    this.publishPresses();
  }

  /** A finger can slide from one character to another, but never onto Enter or a candidate. */
  private updatePressedControl(pointer: Pointer, touch: KeyboardTouch): void {
    const distance = getDistanceToFrame(touch, pointer.control.hitFrame);
    if (distance <= TOUCH_SLOP) return;

    const control = this.delegate.findControl(touch);
    const isOnCharacter = pointer.gesture === 'tap' && pointer.control.action.type === 'character';
    if (isOnCharacter && control?.action.type === 'character') {
      pointer.control = control;
      pointer.origin = touch;
      this.scheduleLongPress(pointer);
      this.publishPresses();
    } else if (distance > CANCEL_DISTANCE) {
      this.removePointer(touch.id);
    }
  }

  private selectPopupOption(pointer: Pointer, { options }: Popup, { x }: Point): void {
    if (pointer.selectedOptionIndex === 0 && Math.abs(x - pointer.origin.x) <= TOUCH_SLOP) return;
    const distances = options.map(({ hitFrame }) => getDistanceToFrame({ x, y: hitFrame.y }, hitFrame));
    const nearestIndex = distances.indexOf(Math.min(...distances));
    if (nearestIndex === pointer.selectedOptionIndex) return;
    pointer.selectedOptionIndex = nearestIndex;
    this.publishPresses();
  }

  private slideCursor(pointer: Pointer, { x, y }: Point): void {
    const distance = x - pointer.origin.x;
    const isFirstStep = pointer.gesture === 'tap';
    const stepDistance = isFirstStep ? CURSOR_SLIDE_START_DISTANCE : CURSOR_STEP_DISTANCE;
    const stepCount = Math.trunc(distance / stepDistance);
    if (stepCount === 0) return;

    pointer.cancelTimer?.();
    pointer.gesture = 'cursorSlide';
    pointer.origin = { x: pointer.origin.x + stepCount * stepDistance, y };
    this.delegate.slideCursor(stepCount, isFirstStep);
  }

  private scheduleRepeat(pointer: Pointer, delayMs: number): void {
    pointer.cancelTimer = this.delegate.scheduleTimer(() => {
      this.scheduleRepeat(pointer, REPEAT_INTERVAL_MS);
      this.delegate.repeatBackspace();
    }, delayMs);
  }

  private scheduleLongPress(pointer: Pointer): void {
    const { alternates, longPressAction } = pointer.control;
    pointer.cancelTimer?.();
    if (alternates?.length) {
      pointer.cancelTimer = this.delegate.scheduleTimer(() => this.openPopup(pointer), POPUP_DELAY_MS);
    } else if (longPressAction && this.delegate.supportsAction(longPressAction)) {
      pointer.cancelTimer = this.delegate.scheduleTimer(() => {
        pointer.gesture = 'consumed';
        this.delegate.playFeedback();
        this.delegate.performAction(longPressAction);
      }, LONG_PRESS_DELAY_MS);
    }
  }

  private openPopup(pointer: Pointer): void {
    pointer.gesture = 'popup';
    pointer.popup = this.delegate.createPopup(pointer.control);
    this.delegate.playFeedback();
    this.publishPresses();
  }

  private publishPresses(): void {
    this.presses = [...this.pointersById.values()];
    this.delegate.onPressesChange();
  }
}
