import { build } from 'esbuild';
import { PROJECT_ROOT } from './support/source-files';

/** Returns the project files and the packages that evaluating `entryPath` evaluates. */
async function findEagerImports(entryPath) {
  const { metafile } = await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [entryPath],
    bundle: true,
    packages: 'external',
    loader: { '.css': 'empty', '.json': 'empty', '.png': 'empty', '.wav': 'empty' },
    metafile: true,
    write: false,
  });
  const importPaths = new Set([entryPath]);
  for (const importerPath of importPaths) {
    for (const { path, kind } of metafile.inputs[importerPath]?.imports ?? []) {
      if (kind === 'import-statement') importPaths.add(path);
    }
  }
  return [...importPaths];
}

test('the entry point loads the keyboard without the router or a screen', async () => {
  const importPaths = await findEagerImports('index.ts');

  expect(importPaths).toContain('src/keyboard/view/KeyboardView.tsx');
  expect(importPaths.filter((path) => /^(expo-router|src\/app\/|src\/screens\/)/.test(path))).toEqual([]);
});
