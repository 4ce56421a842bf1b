import { convertToStagePoint, fitViewport } from './geometry';

const AREA = { width: 400, height: 400 };

test('centres a landscape image vertically', () => {
  expect(fitViewport({ width: 4000, height: 2000 }, AREA)).toEqual({ scale: 0.1, x: 0, y: 100 });
});

test('centres a portrait image horizontally', () => {
  expect(fitViewport({ width: 2000, height: 4000 }, AREA)).toEqual({ scale: 0.1, x: 100, y: 0 });
});

test('converts image pixels to stage coordinates', () => {
  expect(convertToStagePoint({ x: 1000, y: 500 }, { scale: 0.1, x: 0, y: 100 })).toEqual({ x: 100, y: 150 });
});
