export function createTestLayer(overrides = {}) {
  return {
    id: 'layer',
    text: 'عید مبارک',
    font: 'nastaliq',
    sizePt: 100,
    wrapWidthEm: 20,
    alignment: 'center',
    color: '#FFFFFF',
    strokeColor: null,
    strokeWidth: 3,
    shadow: false,
    opacity: 1,
    x: 500,
    y: 500,
    rotationDeg: 0,
    ...overrides,
  };
}

/** Returns small layers in rows of four that do not overlap. Each one's text is its id. */
export function createTestLayers(count) {
  return Array.from({ length: count }, (_, index) =>
    createTestLayer({
      id: `لفظ ${index}`,
      text: `لفظ ${index}`,
      sizePt: 50,
      x: 140 + (index % 4) * 240,
      y: 100 + Math.floor(index / 4) * 200,
    }),
  );
}

/** Returns a black 1000 × 1000 background with one layer. */
export function createTestProject(overrides = {}) {
  return {
    id: 'draft',
    sourceUri: null,
    thumbnailUri: null,
    backgroundColors: ['#000000', '#000000'],
    width: 1000,
    height: 1000,
    layers: [createTestLayer()],
    updatedAt: '2026-03-20T08:00:00.000Z',
    ...overrides,
  };
}

export function createUrduText(characterCount) {
  return `${'اللہ آپ کو اور آپ کے گھر والوں کو ہمیشہ خوش رکھے۔ '.repeat(30).slice(0, characterCount - 1)}۔`;
}

/** In a test scene, this frame spans 150–350 × 200–300 on the stage. */
export function createTestFrame(overrides = {}) {
  return {
    id: 'layer',
    x: 500,
    y: 500,
    sizePt: 100,
    rotationDeg: 0,
    sizeEm: { width: 4, height: 2 },
    sizeRange: { min: 15, max: 300 },
    ...overrides,
  };
}

/** Shows a 1000 × 1000 image on a 500 × 500 stage. */
export function createTestScene(frames, selectedId = null) {
  return {
    frames,
    selectedId,
    image: { width: 1000, height: 1000 },
    visibleArea: { width: 500, height: 500 },
    viewport: { x: 0, y: 0, scale: 0.5 },
  };
}
