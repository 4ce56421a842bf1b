import * as fc from 'fast-check';
import { clearLearnedVocabulary } from '@/persistence/learned-vocabulary';
import { createUnreadableEditor } from '@tests/support/typing-editors';
import { createTestKeyboard } from '@tests/support/typing-keyboard';
import { createMemoryDependencies } from '../../../../tools/replay-keys/memory-dependencies';

const RUN_OPTIONS = { seed: 20270109, numRuns: 200 };
const CONFUSABLE_CHARACTER = /[\u064A\u0649\u0643\u0647\u06C0\u0629\u0660-\u0669\uFE70-\uFEFF]/;
/** No key below produces these: a Latin letter, an Arabic-script letter, a space and an emoji. */
const HOST_CHARACTERS = ['ñ', 'ڤ', '\u00A0', '🦊'];

const keysArbitrary = fc.oneof(
  fc.constantFrom(..."abcdefghijklmnopqrstuvwxyzAP059.,?!;:'@#-/()_&*سلامکی۔\u064E"),
  fc.constantFrom(' ', '{backspace}'),
  fc.constantFrom(
    'kya',
    'teh ',
    'bil kul',
    'kam az',
    'assalam o alaikum',
    '-e-',
    '.com',
    'www.',
    'ha'.repeat(13),
    '🇵🇰',
    '❤️',
  ),
  fc.constantFrom(
    '{candidate1}',
    '{candidate2}',
    '{candidate3}',
    '{preview-tap}',
    '{enter}',
    '{globe}',
    '{globe-long-press}',
  ),
);
const actionArbitrary = fc.oneof(
  { weight: 12, arbitrary: fc.record({ keys: keysArbitrary }) },
  fc.record({ cursorOffset: fc.integer({ min: -6, max: 6 }) }),
  fc.record({ hostCursorOffset: fc.integer({ min: -6, max: 6 }), sendsEvent: fc.boolean() }),
  fc.record({ hostText: fc.constantFrom(...HOST_CHARACTERS, ''), sendsEvent: fc.boolean() }),
);
const scenarioArbitrary = fc.record({
  mode: fc.constantFrom('roman', 'urdu', 'english'),
  maxLength: fc.option(fc.integer({ min: 1, max: 30 }), { nil: undefined, freq: 2 }),
  wrapEditor: fc.constantFrom(undefined, undefined, undefined, createUnreadableEditor),
  actions: fc.array(actionArbitrary, { maxLength: 40, size: 'max' }),
});

const dependencies = createMemoryDependencies();

/** An empty `hostText` clears the field. */
async function performAction(keyboard, { keys, cursorOffset, hostCursorOffset, hostText, sendsEvent }) {
  if (keys) await keyboard.typeKeys(keys);
  if (cursorOffset) await keyboard.controller.dispatchCommand({ type: 'moveCursor', offset: cursorOffset });
  if (hostCursorOffset) await keyboard.editor.moveCursor(hostCursorOffset);
  if (hostText) await keyboard.editor.replaceTextBeforeCursor('', hostText);
  if (hostText === '') keyboard.editor.setText('');
  if (sendsEvent) await keyboard.controller.handleEditorChange();
}

/** Calls `checkStep` after every action of every scenario. An exception in the controller also fails. */
function assertForEveryStep(checkStep) {
  const property = fc.asyncProperty(scenarioArbitrary, async ({ actions, ...options }) => {
    clearLearnedVocabulary(dependencies.stores);
    const keyboard = createTestKeyboard({ ...options, dependencies });
    for (const action of actions) {
      const textBefore = keyboard.getFieldText();
      await performAction(keyboard, action);
      checkStep({ action, textBefore, textAfter: keyboard.getFieldText(), keyboard });
    }
    await keyboard.controller.finishInput();
  });
  return fc.assert(property, RUN_OPTIONS);
}

function getHostCharacters(text) {
  return [...text].filter((character) => HOST_CHARACTERS.includes(character));
}

test('changes text that it did not insert only on backspace', () =>
  assertForEveryStep(({ action, textBefore, textAfter }) => {
    if (action.keys === '{backspace}' || 'hostText' in action) return;
    expect(getHostCharacters(textAfter)).toEqual(getHostCharacters(textBefore));
  }));

test('emits no confusable Arabic character', () =>
  assertForEveryStep(({ textAfter, keyboard }) => {
    expect(textAfter + keyboard.getCandidateTexts().join('')).not.toMatch(CONFUSABLE_CHARACTER);
  }));

test('never splits a surrogate pair', () =>
  assertForEveryStep(({ textAfter }) => {
    expect(textAfter.isWellFormed()).toBe(true);
  }));

test('shows at most three distinct candidates', () =>
  assertForEveryStep(({ keyboard }) => {
    const texts = keyboard.getCandidateTexts();
    expect(texts).toEqual([...new Set(texts)].slice(0, 3));
  }));
