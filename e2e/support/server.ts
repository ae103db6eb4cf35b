import {expect, type Page, test} from '@playwright/test';

/** A server with an empty media directory builds its speech templates and courses first. */
const PREPARATION_TIMEOUT_MS = 20 * 60_000;

/** Polls `isReady`. The wait does not count towards the test's timeout. */
export async function waitUntilPrepared(isReady: () => Promise<boolean>) {
  const {timeout} = test.info();
  const startMs = Date.now();
  test.setTimeout(timeout + PREPARATION_TIMEOUT_MS);
  await expect.poll(isReady, {timeout: PREPARATION_TIMEOUT_MS}).toBe(true);
  test.setTimeout(timeout + Date.now() - startMs);
}

/** Waits until the JSON at the API's `path` satisfies `isReady`. */
export async function waitForServer(
  page: Page,
  path: string,
  isReady: (body) => boolean,
) {
  await waitUntilPrepared(async () =>
    isReady(await (await page.request.get(`/api${path}`)).json()),
  );
}

export async function waitForEngine(
  page: Page,
  engine: 'audio' | 'photo' | 'speech',
) {
  await waitForServer(
    page,
    '/health',
    health => health.engines[engine].status !== 'initializing',
  );
}
