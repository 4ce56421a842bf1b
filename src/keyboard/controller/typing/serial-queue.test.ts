import { SerialQueue } from './serial-queue';

test('runs the next task after one that throws', async () => {
  const queue = new SerialQueue();

  const results = await Promise.allSettled([
    queue.enqueueTask(() => Promise.reject(new Error('Task failed'))),
    queue.enqueueTask(() => Promise.resolve()),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
