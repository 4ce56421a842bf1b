import { readFileSync } from 'node:fs';
import { createMemoryDependencies } from './memory-dependencies';
import { replayLine } from './replay-line';

const typingCases = readFileSync(require.resolve('@tests/fixtures/typing-cases.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => [JSON.parse(line).name, line]);
const dependencies = createMemoryDependencies();

test.each(typingCases)('%s', async (_name, line) => {
  const { expectedText, expectedCandidateCount, expectedLearnedWordCount } = JSON.parse(line);

  const { text, candidates, learnedWordCount } = await replayLine(line, dependencies);

  expect({ text, candidateCount: candidates.length, learnedWordCount }).toEqual({
    text: expectedText ?? expect.any(String),
    candidateCount: expectedCandidateCount ?? expect.any(Number),
    learnedWordCount: expectedLearnedWordCount ?? expect.any(Number),
  });
});

test('starts each line with no learned words', async () => {
  await replayLine('{"keys": "kya{candidate2}"}', dependencies);

  expect(await replayLine('{"keys": "kya"}', dependencies)).toMatchObject({
    text: 'کیا',
    learnedWordCount: 0,
  });
});

test('takes the mode from the settings when the line has none', async () => {
  const result = await replayLine('{"keys": "tea", "settings": {"defaultMode": "english"}}', dependencies);

  expect(result.text).toBe('tea');
});

test('types braces that name no command', async () => {
  expect((await replayLine('{"keys": "{name}", "mode": "english"}', dependencies)).text).toBe('{name}');
});

test('reports malformed JSON', async () => {
  expect(await replayLine('{"keys":', dependencies)).toEqual({ error: expect.stringContaining('JSON') });
});

test('names an invalid property', async () => {
  const result = await replayLine('{"keys": "a", "fieldType": "date"}', dependencies);

  expect(result).toEqual({ error: expect.stringContaining('fieldType') });
});
