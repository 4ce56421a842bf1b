import { randomUUID } from 'node:crypto';
import { createTestLayer, createTestProject, createUrduText } from '@tests/support/photo-fixtures';
import * as fc from 'fast-check';
import { applyLayerChanges, createLayers } from './layers';
import { photoProjectSchema } from './project';
import { estimateBlockSizeEm } from './text-fitting';
import { wrapText } from './text-wrapping';

const IMAGE = { width: 1000, height: 1000 };

function createLayersFor(text, backdropOverrides = {}, existingLayerCount = 0) {
  const backdrop = createTestProject(backdropOverrides);
  return createLayers({ text, font: 'nastaliq', backdrop, existingLayerCount, createId: randomUUID });
}

function getBounds({ text, wrapWidthEm, font, sizePt, x, y }) {
  const { width, height } = estimateBlockSizeEm(wrapText(text, wrapWidthEm), font);
  const [halfWidth, halfHeight] = [(width * sizePt) / 2, (height * sizePt) / 2];
  return { left: x - halfWidth, right: x + halfWidth, top: y - halfHeight, bottom: y + halfHeight };
}

function isInsideImage(layer) {
  return Object.values(getBounds(layer)).every((edge) => edge >= 0 && edge <= 1000);
}

test('centres the first layer', () => {
  expect(createLayersFor('عید مبارک')).toMatchObject([{ text: 'عید مبارک', x: 500, y: 500 }]);
});

test('places the second layer below the first', () => {
  expect(createLayersFor('عید مبارک', {}, 1)[0].y).toBe(800);
});

test('creates no layer for a blank text', () => {
  expect(createLayersFor(' \n')).toEqual([]);
});

test('uses dark text on a light background', () => {
  expect(createLayersFor('عید', { backgroundColors: ['#FFFFFF', '#FFFFFF'] })[0].color).toBe('#111111');
});

test('uses white text with a shadow on a photo', () => {
  expect(createLayersFor('عید', { backgroundColors: null })).toMatchObject([
    { color: '#FFFFFF', shadow: true },
  ]);
});

test('keeps a couplet on two lines', () => {
  const [layer] = createLayersFor(
    'ہزاروں خواہشیں ایسی کہ ہر خواہش پہ دم نکلے\nبہت نکلے مرے ارمان لیکن پھر بھی کم نکلے',
  );

  expect(wrapText(layer.text, layer.wrapWidthEm)).toHaveLength(2);
});

test('keeps 500 characters in one layer', () => {
  expect(createLayersFor(createUrduText(500))).toHaveLength(1);
});

test('splits 1,000 characters between words and loses none', () => {
  const text = createUrduText(1000);

  expect(
    createLayersFor(text)
      .map((layer) => layer.text)
      .join(' '),
  ).toBe(text);
});

test('fits 1,000 characters inside the image', () => {
  expect(createLayersFor(createUrduText(1000)).every(isInsideImage)).toBe(true);
});

test('stacks the layers of a split text without a gap', () => {
  const [first, second] = createLayersFor(createUrduText(1000));

  expect(getBounds(second).top).toBeCloseTo(getBounds(first).bottom);
});

test('creates valid layers from any 1,000 characters', () => {
  const runs = fc.tuple(fc.constantFrom('ب', ' ', '\n', '\u064E', '😀', 'a', 'عید '), fc.nat(700));

  fc.assert(
    fc.property(fc.array(runs), (parts) => {
      const text = [...parts.map(([unit, count]) => unit.repeat(count)).join('')].slice(0, 1000).join('');

      const project = createTestProject({ layers: createLayersFor(text) });

      expect(photoProjectSchema.safeParse(project).error).toBeUndefined();
    }),
  );
});

test('shrinks a layer whose edited text would not fit', () => {
  const edited = applyLayerChanges(createTestLayer(), { text: createUrduText(400) }, IMAGE);

  expect(isInsideImage(edited)).toBe(true);
});

test('keeps the size of a layer whose edited text fits', () => {
  expect(applyLayerChanges(createTestLayer(), { text: 'خوش آمدید' }, IMAGE).sizePt).toBe(100);
});

test('keeps the centre of a layer on the image', () => {
  expect(applyLayerChanges(createTestLayer(), { x: -50, y: 4000 }, IMAGE)).toMatchObject({ x: 0, y: 1000 });
});
