import { request } from '@playwright/test';
import { APP_URL } from './environment';

/** Metro builds on the first request, which takes longer than a test's timeout when its cache is cold. */
export default async function buildBundle() {
  const context = await request.newContext({ baseURL: APP_URL, timeout: 900_000, failOnStatusCode: true });
  const html = await (await context.get('/')).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await context.get(bundlePath);
  await context.dispose();
}
