import * as z from 'zod';
import { createRecordCollection } from './record-collection';
import { createMemoryStorage } from './storage/memory-storage';

const noteSchema = z.object({ text: z.string().min(1) });

function getStoredValues(storage) {
  return storage.getAllKeys().map((key) => storage.getString(key));
}

test('reads a saved record after a restart', () => {
  const storage = createMemoryStorage();

  createRecordCollection(storage, noteSchema).saveRecord('a', { text: 'سلام' });

  expect(createRecordCollection(storage, noteSchema).getRecord('a')).toEqual({ text: 'سلام' });
});

test.each([
  ['malformed JSON', '{"text":'],
  ['a schema violation', '{"text":5}'],
])('keeps the valid records beside %s', (_description, invalidValue) => {
  const storage = createMemoryStorage({ 'v1:a': invalidValue, 'v1:b': '{"text":"valid"}' });

  expect(createRecordCollection(storage, noteSchema).getRecords()).toEqual([{ text: 'valid' }]);
});

test('backs up an unreadable value before saving under its id', () => {
  const storage = createMemoryStorage({ 'v1:a': '{"text":' });

  createRecordCollection(storage, noteSchema).saveRecord('a', { text: 'new' });

  expect(getStoredValues(storage)).toContain('{"text":');
});

test('does not overwrite a record of a later format version', () => {
  const storage = createMemoryStorage({ 'v2:a': '{"body":"later"}' });

  createRecordCollection(storage, noteSchema).saveRecord('a', { text: 'new' });

  expect(storage.getString('v2:a')).toBe('{"body":"later"}');
});

test('rejects a record that could not be read back', () => {
  const collection = createRecordCollection(createMemoryStorage(), noteSchema);

  expect(() => collection.saveRecord('a', { text: '' })).toThrow();
});

test('removes a deleted record from storage', () => {
  const storage = createMemoryStorage({ 'v1:a': '{"text":"old"}' });

  createRecordCollection(storage, noteSchema).deleteRecord('a');

  expect(storage.getAllKeys()).toEqual([]);
});

test('erases unreadable values when all records are deleted', () => {
  const storage = createMemoryStorage({ 'v1:a': '{"text":', 'v2:b': '{}' });

  createRecordCollection(storage, noteSchema).deleteAllRecords();

  expect(storage.getAllKeys()).toEqual([]);
});

test('returns the same array while nothing changes', () => {
  const collection = createRecordCollection(createMemoryStorage(), noteSchema);

  expect(collection.getRecords()).toBe(collection.getRecords());
});

test('sorts a saved record into the list', () => {
  const storage = createMemoryStorage({ 'v1:b': '{"text":"b"}' });
  const collection = createRecordCollection(storage, noteSchema, (first, second) =>
    first.text.localeCompare(second.text),
  );
  collection.getRecords();

  collection.saveRecord('a', { text: 'a' });

  expect(collection.getRecords()).toEqual([{ text: 'a' }, { text: 'b' }]);
});

test('notifies a subscriber of a save', () => {
  const collection = createRecordCollection(createMemoryStorage(), noteSchema);
  const listener = jest.fn();
  collection.subscribe(listener);

  collection.saveRecord('a', { text: 'new' });

  expect(listener).toHaveBeenCalledTimes(1);
});
