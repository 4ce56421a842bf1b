import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

test('matches the API types to server/openapi.yaml (fix with `npm run generate:api`)', () => {
  const generatedTypes = execFileSync('npx', ['openapi-typescript', 'server/openapi.yaml'], {
    encoding: 'utf8',
  });

  expect(readFileSync('src/api/schema.d.ts', 'utf8')).toBe(generatedTypes);
});
