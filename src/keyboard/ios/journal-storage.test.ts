import { FakeExtensionHost } from '@tests/native/support/fake-extension-host';
import { JournalStorage } from './journal-storage';

const FILE_NAME = 'words.jsonl';

let host;

beforeEach(() => {
  host = new FakeExtensionHost();
});

const openStorage = () => new JournalStorage(host, FILE_NAME);
const readFile = () => host.files.privateContainer[FILE_NAME];

function makeCompactionDue(storage) {
  for (let count = 0; count <= 2000; count++) storage.set('counter', String(count));
}

test('a new process reads a value without any flush', () => {
  openStorage().set('salam', 'سلام\n"');

  expect(openStorage().getString('salam')).toBe('سلام\n"');
});

test('a removed key stays removed', () => {
  const storage = openStorage();
  storage.set('salam', 'سلام');

  storage.remove('salam');

  expect(openStorage().getAllKeys()).toEqual([]);
});

test('a write serializes only its own entry', () => {
  const storage = openStorage();
  storage.set('salam', 'سلام');
  const appendPrivateFile = jest.spyOn(host, 'appendPrivateFile');

  storage.set('dost', 'دوست');

  expect(appendPrivateFile.mock.calls).toEqual([[FILE_NAME, '\n["dost","دوست"]']]);
});

test('an interrupted append affects neither earlier nor later entries', () => {
  openStorage().set('before', '1');
  host.appendPrivateFile(FILE_NAME, '\n["interrupted","');

  openStorage().set('after', '2');

  expect(openStorage().getAllKeys()).toEqual(['before', 'after']);
});

test('compaction leaves one line for each key', () => {
  const storage = openStorage();
  makeCompactionDue(storage);

  storage.compactFile();

  expect(readFile()).toBe('["counter","2000"]');
});

test('compaction keeps a line that it cannot parse', () => {
  host.writePrivateFile(FILE_NAME, '{"format":2}');
  const storage = openStorage();
  makeCompactionDue(storage);

  storage.compactFile();

  expect(readFile()).toBe('{"format":2}\n["counter","2000"]');
});

test('a file that could not be read is not overwritten', () => {
  openStorage().set('salam', 'سلام');
  host.inaccessibleFileNames.add(FILE_NAME);
  const storage = openStorage();
  host.inaccessibleFileNames.clear();
  makeCompactionDue(storage);

  storage.compactFile();

  expect(openStorage().getAllKeys()).toEqual(['salam', 'counter']);
});

test('compaction saves an entry whose append failed', () => {
  const storage = openStorage();
  host.inaccessibleFileNames.add(FILE_NAME);
  storage.set('salam', 'سلام');
  host.inaccessibleFileNames.clear();

  storage.compactFile();

  expect(openStorage().getString('salam')).toBe('سلام');
});

test('clearAll empties the file', () => {
  host.writePrivateFile(FILE_NAME, '["salam","سلام"]\n["interrupted');

  openStorage().clearAll();

  expect(readFile()).toBe('');
});

test('compaction keeps an entry that another process has appended', () => {
  const storage = openStorage();
  openStorage().set('salam', 'سلام');
  makeCompactionDue(storage);

  storage.compactFile();

  expect(openStorage().getString('salam')).toBe('سلام');
});

test('compaction does not restore entries that another process has cleared', () => {
  const storage = openStorage();
  makeCompactionDue(storage);
  openStorage().clearAll();

  storage.compactFile();

  expect(readFile()).toBe('');
});

test('a storage whose read failed is stale', () => {
  host.inaccessibleFileNames.add(FILE_NAME);
  const storage = openStorage();

  host.inaccessibleFileNames.clear();

  expect(storage.isStale()).toBe(true);
});
