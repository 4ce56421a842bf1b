import { createTouchKeyboard } from '@tests/support/touch-keyboard';

async function openEmojiPanel(options) {
  const keyboard = await createTouchKeyboard(options);
  await keyboard.tapControls('Emoji');
  return keyboard;
}

async function searchEmoji(query) {
  const keyboard = await openEmojiPanel();
  await keyboard.tapControls('Search emoji');
  await keyboard.typeKeys(query);
  return keyboard;
}

test('inserts an emoji from a category', async () => {
  const keyboard = await openEmojiPanel();

  await keyboard.tapControls('flags');
  await keyboard.tapGridCell('🇵🇰');

  expect(keyboard.getFieldText()).toBe('🇵🇰');
});

test('spaces the category tabs at least 44 dp apart on a keyboard 360 dp wide', async () => {
  const keyboard = await openEmojiPanel({ viewport: { width: 360 } });

  const [firstTab, secondTab] = keyboard.getScene().header;

  expect(secondTab.frame.x - firstTab.frame.x).toBeGreaterThanOrEqual(44);
});

test('selects the Recent key when it is tapped', async () => {
  const keyboard = await openEmojiPanel();

  await keyboard.tapControls('Recent');

  expect(keyboard.findNode('Recent').accessibility.isSelected).toBe(true);
});

test('reopens on the recent emoji, latest first', async () => {
  const keyboard = await openEmojiPanel();
  await keyboard.tapGridCell('😀');
  await keyboard.tapGridCell('😂');

  await keyboard.tapControls('Letters', 'Emoji');

  expect(keyboard.getGridTexts()).toEqual(['😂', '😀']);
});

test('keeps the same grid while emoji are tapped', async () => {
  const keyboard = await openEmojiPanel();
  const { grid } = keyboard.getScene();

  await keyboard.tapGridCell('😀');

  expect(keyboard.getScene().grid).toBe(grid);
});

test('stores no recent emoji from an incognito field', async () => {
  const keyboard = await openEmojiPanel({ field: { isIncognito: true } });
  await keyboard.tapGridCell('😀');

  await keyboard.tapControls('Recent');

  expect(keyboard.getGridTexts()).toEqual([]);
});

test('inserts the skin tone that is picked after a long press', async () => {
  const keyboard = await openEmojiPanel();

  keyboard.controller.longPressGridCell(keyboard.getGridTexts().indexOf('👍'), 1000);
  await keyboard.tapControls('popup-skin-tones-3');

  expect(keyboard.getFieldText()).toBe('👍🏽');
});

test('offers the default form of a recent emoji that has a skin tone', async () => {
  const keyboard = await openEmojiPanel();
  keyboard.controller.longPressGridCell(keyboard.getGridTexts().indexOf('✌️'), 1000);
  await keyboard.tapControls('popup-skin-tones-3', 'Recent');

  keyboard.controller.longPressGridCell(0, 0);
  await keyboard.tapControls('popup-skin-tones-0');

  expect(keyboard.getFieldText()).toBe('✌🏽✌️');
});

test('only closes the skin tones on a touch outside them', async () => {
  const keyboard = await openEmojiPanel();

  keyboard.controller.longPressGridCell(keyboard.getGridTexts().indexOf('👍'), 1000);
  await keyboard.tapControls('Space');

  expect(keyboard.getScene().overlay).toEqual([]);
  expect(keyboard.getFieldText()).toBe('');
});

test('finds an emoji by a Roman Urdu word typed on the keys', async () => {
  const keyboard = await searchEmoji('dil');

  await keyboard.tapControls('emoji-result-1');

  expect(keyboard.getFieldText()).toBe('❤️');
});

test('applies backspace to the query', async () => {
  const keyboard = await searchEmoji('cats');

  await keyboard.tapControls('Backspace');

  expect(keyboard.getNodeText('search-field')).toBe('cat');
});

test('lists every match in the grid on the Search key', async () => {
  const keyboard = await searchEmoji('heart');

  await keyboard.tapControls('Search');

  expect(keyboard.getGridTexts()).toEqual(expect.arrayContaining(['❤️', '💚', '💔', '😍']));
});

test('says when no emoji matches', async () => {
  const keyboard = await searchEmoji('qqqqzz');

  expect(keyboard.findNode('No emoji found')).toBeDefined();
});

test('ends the search when the field changes', async () => {
  const keyboard = await searchEmoji('dil');

  await keyboard.focusField();
  await keyboard.typeKeys('dil');

  expect(keyboard.getFieldText()).toBe('دل');
});
