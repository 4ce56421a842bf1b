import { readdirSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { renderApp } from './support/render-app';

const routePaths = readdirSync('src/app', { recursive: true })
  .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
  .map((fileName) => `/${fileName.replace(/\(\w+\)\//, '').replace(/\/?(index)?\.tsx$/, '')}`);

afterEach(() => jest.restoreAllMocks());

test.each(routePaths)('mounts %s with the production services', async (routePath) => {
  const consoleError = jest.spyOn(console, 'error');
  const consoleWarn = jest.spyOn(console, 'warn');

  await renderApp(routePath);

  expect(await screen.findAllByRole('heading')).not.toHaveLength(0);
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect([...consoleError.mock.calls, ...consoleWarn.mock.calls]).toEqual([]);
});
