import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

afterEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

/** Moves the app to the background or the foreground. */
export async function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(state)));
}
