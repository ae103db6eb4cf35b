import {act, renderHook} from '@testing-library/react-native';

import {ServicesContext} from '@core/services';
import {changeAppState} from '@test/appState';
import {createTestServices} from '@test/createTestServices';

import {usePermission} from '../logic/usePermission';

async function renderDeniedPermission() {
  const services = createTestServices();
  const {statuses} = services.permissions;
  statuses.camera = 'denied';
  const {result} = renderHook(() => usePermission('camera'), {
    wrapper: ({children}) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  await act(() => result.current.requestPermission());
  return {result, statuses};
}

it('sees a permission that was granted in Settings', async () => {
  const {result, statuses} = await renderDeniedPermission();
  statuses.camera = 'granted';
  await changeAppState('active');

  expect(result.current.status).toBe('granted');
});

it('keeps a refusal that a check on Android no longer reports', async () => {
  const {result, statuses} = await renderDeniedPermission();
  statuses.camera = 'undetermined';
  await changeAppState('active');

  expect(result.current.status).toBe('denied');
});
