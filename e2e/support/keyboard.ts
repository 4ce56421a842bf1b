import { expect, getButton, openApp } from './app';

const LONG_PRESS_DURATION_MS = 800;

export function getKeyboard(page) {
  return page.getByTestId('keyboard');
}

/** `name` is the screen-reader label: a character, or `Space`, `Backspace`, `Emoji` and so on. */
export function getKey(page, name) {
  // A candidate can have the same label as a letter key, and precedes it.
  return getButton(getKeyboard(page), name).last();
}

export function getCandidates(page) {
  return getKeyboard(page).getByTestId(/^candidate-/);
}

/** The best candidate has `rank` 1. */
export function getCandidate(page, rank) {
  return getKeyboard(page).getByTestId(`candidate-${rank}`);
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function tapKey(page, name) {
  const { x, y } = await getCenter(getKey(page, name));
  await page.touchscreen.tap(x, y);
}

/** Taps one key for each character of `text`. Each must be on the page of keys that is showing. */
export async function tapKeys(page, text) {
  for (const character of text) await tapKey(page, character === ' ' ? 'Space' : character);
}

/** Presses the mouse on `locator` and leaves it down. */
export async function holdControl(page, locator) {
  const { x, y } = await getCenter(locator);
  await page.mouse.move(x, y);
  // react-native-web drops the first mouse press after a touch, which it takes for an emulated one.
  await page.mouse.up();
  await page.mouse.down();
}

export async function longPressControl(page, locator) {
  await holdControl(page, locator);
  await page.evaluate(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    LONG_PRESS_DURATION_MS,
  );
  await page.mouse.up();
}

export async function focusField(page, label) {
  const field = page.getByLabel(label, { exact: true });
  await field.tap();
  await expect(getKey(page, 'Backspace')).toBeVisible();
  return field;
}

/** Opens the playground and focuses one of its fields. `options` are those of `openApp`. */
export async function openPlaygroundField(page, label, options = {}) {
  await openApp(page, '/', options);
  await getButton(page, 'Dev menu').click();
  await getButton(page, 'Keyboard playground').click();
  await expect(getButton(page, 'Keyboard playground')).toBeHidden();
  return focusField(page, label);
}
