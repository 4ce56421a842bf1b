import { PNG } from 'pngjs';
import { expect, getButton, openApp, seedRecords } from './app';
import { getCenter } from './keyboard';

export async function openDraft(page, project) {
  await seedRecords(page, 'photo-projects', { [project.id]: project });
  await openApp(page, `/photo-text/${project.id}`);
  await expect(page.getByTestId('picture')).toBeVisible();
}

export async function pickGalleryPhoto(page, name) {
  await getButton(page, 'Gallery').click();
  await getButton(page, name).click();
}

export function getLayer(page, text) {
  return getButton(page, `Text: ${text}`);
}

/** Returns the element's centre once it has stopped moving. */
export async function getStableCenter(locator) {
  await (await locator.elementHandle()).waitForElementState('stable');
  return getCenter(locator);
}

export async function waitForStyleSheet(page) {
  await expect(page.getByRole('radio', { name: 'Align right' })).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Finish styling').click({ trial: true });
}

export async function selectLayer(page, text) {
  const { x, y } = await getStableCenter(getLayer(page, text));
  await page.mouse.click(x, y);
  await waitForStyleSheet(page);
}

export async function addText(page, text) {
  await getButton(page, 'Add text').click();
  await page.getByLabel('Text on the picture').fill(text);
  await getButton(page, 'Done').click();
  await waitForStyleSheet(page);
}

export async function dragElement(page, locator, offset) {
  const { x, y } = await getStableCenter(locator);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offset.x, y + offset.y, { steps: 12 });
  await page.mouse.up();
}

/** Returns a layer's box as fractions of the picture's size. */
export async function getRelativeBox(page, text) {
  const picture = await page.getByTestId('picture').boundingBox();
  const layer = await getLayer(page, text).boundingBox();
  const [left, top] = [(layer.x - picture.x) / picture.width, (layer.y - picture.y) / picture.height];
  return {
    left,
    top,
    right: left + layer.width / picture.width,
    bottom: top + layer.height / picture.height,
  };
}

export function readStoredLayers(page) {
  return page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.startsWith('photo-projects'));
    return JSON.parse(localStorage.getItem(key)).layers;
  });
}

/** Taps Save and decodes the PNG that reaches the fake gallery. */
export async function savePicture(page) {
  const countPictures = () => page.evaluate(async () => (await (await caches.open('gallery')).keys()).length);
  const previousCount = await countPictures();
  await getButton(page, 'Save').click();
  await expect.poll(countPictures, { timeout: 60_000 }).toBe(previousCount + 1);
  const dataUri = await page.evaluate(async () => {
    const responses = await (await caches.open('gallery')).matchAll();
    const reader = new FileReader();
    reader.readAsDataURL(await responses.at(-1).blob());
    return new Promise((resolve) => (reader.onload = () => resolve(reader.result)));
  });
  return PNG.sync.read(Buffer.from(dataUri.split(',')[1], 'base64'));
}

/** Returns the count and the bounds, as fractions of the size, of the pixels whose byte offset matches. */
export function findPixels({ width, height }, isMatch) {
  const bounds = { left: 1, top: 1, right: 0, bottom: 0 };
  let count = 0;
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if (!isMatch((y * width + x) * 4)) continue;
      count += 1;
      bounds.left = Math.min(bounds.left, x / width);
      bounds.top = Math.min(bounds.top, y / height);
      bounds.right = Math.max(bounds.right, (x + 1) / width);
      bounds.bottom = Math.max(bounds.bottom, (y + 1) / height);
    }
  }
  return { count, bounds };
}
