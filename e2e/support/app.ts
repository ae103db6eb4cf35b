import {expect, type Page, test as baseTest} from '@playwright/test';

const INSTALL_ID = 'e2e';

/** Fails a test whose page throws. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

interface AppOptions {
  settings?: Record<string, unknown>;
  /** Stored records by key, without the install ID. */
  records?: Record<string, unknown>;
  /** Query string for the dev entry, such as `api=500`. */
  query?: string;
}

/** Opens a fresh install, past the welcome screen. A reload keeps what the app has stored since. */
export async function openApp(
  page: Page,
  {settings = {}, records = {}, query = ''}: AppOptions = {},
) {
  const settingRecords = Object.entries({
    hasCompletedWelcome: true,
    ...settings,
  }).map(([name, value]) => [`settings/${name}`, value]);
  const values = [...settingRecords, ...Object.entries(records)].map(
    ([key, data]) => [
      `${INSTALL_ID}/${key}`,
      JSON.stringify({version: 1, data}),
    ],
  );
  await page.addInitScript(
    initialValues => {
      if (localStorage.length === 0) {
        initialValues.forEach(([key, value]) =>
          localStorage.setItem(key, value),
        );
      }
    },
    [['installId', INSTALL_ID], ...values],
  );
  await page.goto(`/?${query}`);
}

export async function readRecords(page: Page, tableName: string) {
  const values = await page.evaluate(() => ({...localStorage}));
  return Object.entries(values)
    .filter(([key]) => key.startsWith(`${INSTALL_ID}/${tableName}/`))
    .map(([, json]) => JSON.parse(json).data);
}

/** Makes the server unreachable. The page still reloads, as an installed app still starts. */
export async function disconnectServer(page: Page) {
  await page.route('**/api/**', route => route.abort('internetdisconnected'));
}

export async function reconnectServer(page: Page) {
  await page.unroute('**/api/**');
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name, exact: true}).click();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', {name}).first().click();
}
