import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices, pressButton, renderApp } from '@tests/support/render-app';

const HEADLINE = {
  title: 'قومی ٹیم جیت گئی',
  link: 'https://example.com/a',
  source: 'Example',
  publishedAt: '2025-01-05T08:00:00Z',
};
const FIVE_MINUTES_MS = 300_000;
const DAY_MS = 86_400_000;

let getNews;
let services;

beforeEach(() => {
  getNews = jest.fn().mockResolvedValue([HEADLINE]);
  services = createTestServices({ webBrowser: { openUrl: jest.fn().mockResolvedValue() } });
  connectServer();
});

function connectServer() {
  services.apiClient.defaults.adapter = async ({ url, params }) => ({
    data: url === '/news' ? await getNews(params.category) : { status: 'ok' },
  });
}

function disconnectServer() {
  services.apiClient.defaults.adapter = () => Promise.reject(new Error('Network Error'));
}

test('shows a skeleton during the first load', async () => {
  getNews.mockReturnValue(new Promise(() => {}));

  await renderApp('/news', services);

  expect(screen.getByLabelText('Loading news')).toBeOnTheScreen();
});

test('requests the category of the selected tab', async () => {
  await renderApp('/news', services);

  await fireEvent.press(screen.getByRole('tab', { name: 'Sports' }));

  expect(getNews).toHaveBeenLastCalledWith('sports');
});

test('shows one story for a repeated link', async () => {
  getNews.mockResolvedValue([HEADLINE, HEADLINE]);

  await renderApp('/news', services);

  expect(screen.getAllByText(HEADLINE.title)).toHaveLength(1);
});

test('opens a story in the in-app browser', async () => {
  await renderApp('/news', services);

  await fireEvent.press(screen.getByText(HEADLINE.title));

  expect(services.webBrowser.openUrl).toHaveBeenCalledWith(HEADLINE.link);
});

test('shows the empty state for a category without stories', async () => {
  getNews.mockResolvedValue([]);

  await renderApp('/news', services);

  expect(screen.getByText('No stories yet')).toBeOnTheScreen();
});

test('shows the error state for a failure without a cache', async () => {
  disconnectServer();

  await renderApp('/news', services);

  expect(screen.getByText("Couldn't load news")).toBeOnTheScreen();
});

test('loads the stories on Retry', async () => {
  disconnectServer();
  await renderApp('/news', services);
  connectServer();

  await pressButton('Retry');

  expect(screen.getByText(HEADLINE.title)).toBeOnTheScreen();
});

test('does not fetch again within five minutes', async () => {
  await renderApp('/news', services);

  await pressButton('Refresh');

  expect(getNews).toHaveBeenCalledTimes(1);
});

test('reports the update time for a throttled refresh', async () => {
  await renderApp('/news', services);

  await pressButton('Refresh');

  expect(screen.getByText(/^Updated at \d/)).toBeOnTheScreen();
});

test('fetches again after five minutes', async () => {
  await renderApp('/news', services);
  await act(() => jest.advanceTimersByTime(FIVE_MINUTES_MS));

  await pressButton('Refresh');

  expect(getNews).toHaveBeenCalledTimes(2);
});

test('shows the saved-at banner when the connection drops within five minutes', async () => {
  await renderApp('/news', services);
  disconnectServer();

  await pressButton('Refresh');

  expect(screen.getByText(/Saved at \d/)).toBeOnTheScreen();
});

test('hides a story 48 hours after it was fetched', async () => {
  await renderApp('/news', services);
  jest.setSystemTime(Date.now() + DAY_MS);
  getNews.mockResolvedValue([{ ...HEADLINE, title: 'دوسری خبر', link: 'https://example.com/b' }]);
  await pressButton('Refresh');
  jest.setSystemTime(Date.now() + DAY_MS);
  disconnectServer();

  await pressButton('Refresh');

  expect(screen.getByRole('link')).toHaveTextContent(/دوسری خبر/);
});

test('does not throttle a refresh after a failure', async () => {
  await renderApp('/news', services);
  disconnectServer();
  await pressButton('Refresh');
  connectServer();

  await pressButton('Refresh');

  expect(getNews).toHaveBeenCalledTimes(2);
});

test.each([
  ['an HTML page', '<html>Sign in to Wi-Fi</html>'],
  ['a non-HTTP link', [{ ...HEADLINE, title: 'دوسری خبر', link: 'tel:123' }]],
])('keeps the cache when the response holds %s', async (_description, responseBody) => {
  await renderApp('/news', services);
  await act(() => jest.advanceTimersByTime(FIVE_MINUTES_MS));
  getNews.mockResolvedValue(responseBody);

  await pressButton('Refresh');

  expect(screen.getByRole('link')).toHaveTextContent(new RegExp(HEADLINE.title));
});
