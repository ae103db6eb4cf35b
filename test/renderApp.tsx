import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {App} from '@app/App';
import {getSettingsStore} from '@features/settings';

import {createTestServices} from './createTestServices';

/** Advances Jest's fake timers and applies every update that follows. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the whole app in English on fake timers at local noon, past the welcome screen. */
export async function renderApp(services = createTestServices()) {
  jest.useFakeTimers({now: new Date('2027-01-09T12:00')});
  getSettingsStore(services)
    .getState()
    .changeSetting('hasCompletedWelcome', true);
  render(<App services={services} />);
  await advanceTime();
  return services;
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, {name})[0]);
  await advanceTime();
}
