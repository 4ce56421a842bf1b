import { setDevSwitch } from './app';

/** Rotates the viewport and the fake system keyboard, and removes the dev frame's width limit. */
export async function rotateToLandscape(page) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await page.addStyleTag({ content: '[class*="max-w-[480px]"] { max-width: none !important; }' });
  await setDevSwitch(page, 'keyboardOrientation', 'landscape');
}
