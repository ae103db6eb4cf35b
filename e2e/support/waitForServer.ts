import {expect, type FullConfig} from '@playwright/test';

const PREPARATION_TIMEOUT_MS = 30 * 60_000;

/** Global setup. A server with an empty media directory first builds its courses and speech templates. */
export default async function waitForServer({projects}: FullConfig) {
  const fetchHealth = async () =>
    (await fetch(`${projects[0].use.baseURL}/api/health`)).json();
  const isBuilding = async () => {
    const {engines, pendingTemplateCount} = await fetchHealth();
    return (
      pendingTemplateCount > 0 ||
      Object.values(engines).some(({status}) => status === 'initializing')
    );
  };

  await expect.poll(isBuilding, {timeout: PREPARATION_TIMEOUT_MS}).toBe(false);
  const health = await fetchHealth();
  expect(health.status, JSON.stringify(health.engines)).toBe('ok');
}
