import {expect, type Page, test} from '@playwright/test';

/** A server with an empty media directory builds its speech templates and courses first. */
const PREPARATION_TIMEOUT_MS = 20 * 60_000;

/** Waits until the JSON at the API's `path` satisfies `isReady`. */
export async function waitForServer(
  page: Page,
  path: string,
  isReady: (body) => boolean,
) {
  const {timeout} = test.info();
  const startMs = Date.now();
  test.setTimeout(timeout + PREPARATION_TIMEOUT_MS);
  await expect
    .poll(
      async () => isReady(await (await page.request.get(`/api${path}`)).json()),
      {timeout: PREPARATION_TIMEOUT_MS},
    )
    .toBe(true);
  test.setTimeout(timeout + Date.now() - startMs);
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
