import { spawnSync } from 'node:child_process';

function runReplayKeys(input) {
  const { stdout, status } = spawnSync('npm', ['run', '--silent', 'replay-keys'], {
    input,
    encoding: 'utf8',
  });
  const lines = stdout.trim().split('\n');
  return { results: lines.map((line) => JSON.parse(line)), status };
}

test('prints one JSON line for each input line', () => {
  expect(runReplayKeys('{"keys": "salam "}\r\n\r\n{"keys": "ji"}')).toMatchObject({
    results: [{ text: 'سلام ' }, { text: 'جی' }],
    status: 0,
  });
});

test('continues after an invalid line and exits with code 1', () => {
  expect(runReplayKeys('salam\n{"keys": "ji"}\n')).toMatchObject({
    results: [{ error: expect.any(String) }, { text: 'جی' }],
    status: 1,
  });
});
