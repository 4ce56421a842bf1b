import { PNG } from 'pngjs';
import { createTestLayer, createTestProject } from '../tests/support/photo-fixtures';
import { expect, getButton, openApp, test } from './support/app';
import { getKeyboard, tapKeys } from './support/keyboard';
import {
  addText,
  dragElement,
  findPixels,
  getStableCenter,
  getLayer,
  getRelativeBox,
  openDraft,
  pickGalleryPhoto,
  readStoredLayers,
  savePicture,
  waitForStyleSheet,
} from './support/photo-text';

/** A JPEG APP1 segment whose only EXIF tag is Orientation 6: rotate 90° clockwise. */
const EXIF_ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

function findInkBounds(png) {
  return findPixels(png, (offset) => png.data[offset] > 100).bounds;
}

async function findCanvasInkBounds(page) {
  return findInkBounds(
    PNG.sync.read(
      await page
        .getByTestId('picture')
        .screenshot({ mask: [getButton(page, 'Dev menu')], maskColor: '#000' }),
    ),
  );
}

function getLargestDifference(bounds, expectedBounds) {
  return Math.max(...Object.keys(bounds).map((edge) => Math.abs(bounds[edge] - expectedBounds[edge])));
}

function containsBounds(outer, inner) {
  return (
    inner.left >= outer.left &&
    inner.top >= outer.top &&
    inner.right <= outer.right &&
    inner.bottom <= outer.bottom
  );
}

test('check 9: saves a PNG with a resized layer on a gallery photo, and keeps a draft', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Photo Text').click();
  await pickGalleryPhoto(page, 'Desert');
  const original = await savePicture(page);
  await addText(page, 'خوش آمدید');
  const [{ sizePt: initialSize }] = await readStoredLayers(page);

  await dragElement(page, page.getByTestId('resize-handle'), { x: 40, y: 28 });
  const saved = await savePicture(page);

  const changes = findPixels(
    saved,
    (offset) => Math.abs(saved.data[offset + 2] - original.data[offset + 2]) > 40,
  );
  expect((await readStoredLayers(page))[0].sizePt).toBeGreaterThan(initialSize * 1.2);
  expect([saved.width, saved.height]).toEqual([1600, 1600]);
  expect(changes.count).toBeGreaterThan(10_000);
  expect(containsBounds(await getRelativeBox(page, 'خوش آمدید'), changes.bounds)).toBe(true);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Open draft: خوش آمدید')).toBeVisible();
});

test('adds Roman Urdu from the in-app keyboard, including the unfinished word', async ({ page }) => {
  await openApp(page, '/photo-text', { switches: { keyboardStatus: 'notEnabled' } });
  await getButton(page, 'Emerald background').click();
  await getButton(page, 'Add text').click();

  await tapKeys(page, 'eid mubarak');
  await getButton(page, 'Done').click();

  await waitForStyleSheet(page);
  await expect(getLayer(page, 'عید مبارک')).toBeVisible();
  await expect(getKeyboard(page)).toBeHidden();
});

test('exports a reopened 6000 × 4000 photo at 4096 × 2731 with sharp text', async ({ page }) => {
  await openApp(page, '/photo-text');
  await pickGalleryPhoto(page, 'Valley');
  await addText(page, 'خوش آمدید');
  await page.reload();

  const png = await savePicture(page);

  // An edge that was scaled up from the screen would spread this contrast over ten pixels.
  const sharpEdges = findPixels(
    png,
    (offset) => png.data[offset + 2] === 255 && png.data[offset] - png.data[offset + 8] > 130,
  );
  expect([png.width, png.height]).toEqual([4096, 2731]);
  expect(sharpEdges.count).toBeGreaterThan(1000);
});

for (const text of ['گھر', 'کھینچیں']) {
  test(`does not clip ${text} when its layer is captured on its own`, async ({ page }) => {
    // Only the translucent layer is captured within its box, so the opaque one is the reference.
    const opaque = createTestLayer({ text, sizePt: 200, x: 500, color: '#00FF00' });
    const translucent = { ...opaque, id: 'translucent', x: 1500, color: '#FF0000', opacity: 0.99 };
    await openDraft(page, createTestProject({ width: 2000, layers: [opaque, translucent] }));

    const png = await savePicture(page);

    const { bounds } = findPixels(png, (offset) => png.data[offset + 1] > 100);
    const expectedBounds = { ...bounds, left: bounds.left + 0.5, right: bounds.right + 0.5 };
    expect(getLargestDifference(findInkBounds(png), expectedBounds)).toBeLessThan(0.003);
  });
}

test('exports a translucent stroke without darker overlaps', async ({ page }) => {
  const layer = createTestLayer({
    sizePt: 200,
    color: '#000000',
    strokeColor: '#000000',
    strokeWidth: 8,
    opacity: 0.5,
  });
  await openDraft(page, createTestProject({ backgroundColors: ['#FFFFFF', '#FFFFFF'], layers: [layer] }));

  const png = await savePicture(page);

  expect(findPixels(png, (offset) => png.data[offset] < 132).count).toBeGreaterThan(30_000);
  expect(findPixels(png, (offset) => png.data[offset] < 124).count).toBe(0);
});

test('shows a draft on every screen size as it is exported', async ({ page }) => {
  const text = 'آپ کو اور آپ کے گھر والوں کو عید مبارک';
  const layer = createTestLayer({
    text,
    wrapWidthEm: 8,
    sizePt: 83,
    x: 560,
    y: 400,
    rotationDeg: 350,
    strokeColor: '#DC2626',
  });
  await openDraft(page, createTestProject({ layers: [layer] }));
  const exportedBounds = findInkBounds(await savePicture(page));

  for (const viewport of [
    { width: 320, height: 640 },
    { width: 430, height: 932 },
  ]) {
    await page.setViewportSize(viewport);
    await page.reload();

    await expect
      .poll(async () => getLargestDifference(await findCanvasInkBounds(page), exportedBounds))
      .toBeLessThan(0.01);
  }
});

test('imports a photo upright by its EXIF orientation', async ({ page }) => {
  await openApp(page, '/photo-text');
  const jpeg = await page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width: 300, height: 200 } });
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF_ROTATION_SEGMENT, jpeg.subarray(2)]);
  page.on('filechooser', (chooser) =>
    chooser.setFiles({ name: 'rotated.jpg', mimeType: 'image/jpeg', buffer }),
  );

  await pickGalleryPhoto(page, 'Choose a file');

  const { width, height } = await savePicture(page);
  expect([width, height]).toEqual([200, 300]);
});

test('resizes and rotates a layer with two fingers', async ({ page }) => {
  await openDraft(page, createTestProject());
  const center = await getStableCenter(getLayer(page, 'عید مبارک'));
  const session = await page.context().newCDPSession(page);

  for (let step = 0; step <= 20; step += 1) {
    const [radius, angle] = [40 + step * 6, (step * Math.PI) / 80];
    const touchPoints = [1, -1].map((sign, id) => ({
      id,
      x: center.x + sign * radius * Math.cos(angle),
      y: center.y + sign * radius * Math.sin(angle),
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(getButton(page, 'Undo')).toBeEnabled();
  const [layer] = await readStoredLayers(page);
  expect(layer.sizePt).toBeGreaterThan(170);
  expect(Math.abs(layer.rotationDeg - 45)).toBeLessThan(8);
});
