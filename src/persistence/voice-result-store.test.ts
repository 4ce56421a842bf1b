import { createMemoryStorage } from './storage/memory-storage';
import { VOICE_RESULT_STORE } from './voice-result-store';

function createResult(day) {
  return { id: String(day), mode: 'ur', urduText: 'سلام', createdAt: new Date(2026, 0, day).toISOString() };
}

function saveDailyResults(store, firstDay, lastDay) {
  for (let day = firstDay; day <= lastDay; day += 1) store.saveResult(createResult(day));
}

test('reads the last 20 results, newest first, after a restart', () => {
  const storage = createMemoryStorage();
  saveDailyResults(VOICE_RESULT_STORE.createStore(storage), 1, 25);

  const results = VOICE_RESULT_STORE.createStore(storage).getResults();

  expect(results).toEqual(Array.from({ length: 20 }, (_, index) => createResult(25 - index)));
});

test('evicts nothing when a result in a full store is updated', () => {
  const store = VOICE_RESULT_STORE.createStore(createMemoryStorage());
  saveDailyResults(store, 1, 20);

  store.saveResult({ ...createResult(5), urduText: 'شکریہ' });

  expect(store.getResults()).toHaveLength(20);
});

test('does not evict the result that is being saved', () => {
  const store = VOICE_RESULT_STORE.createStore(createMemoryStorage());
  saveDailyResults(store, 2, 21);

  store.saveResult(createResult(1));

  expect(store.getResult('1')).toEqual(createResult(1));
});
