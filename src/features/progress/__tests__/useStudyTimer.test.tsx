import {renderHook} from '@testing-library/react-native';

import {ServicesContext} from '@core/services';
import {createTestServices} from '@test/createTestServices';

import {getStudyStore} from '../logic/studyStore';
import {useStudyTimer} from '../logic/useStudyTimer';

jest.mock('@react-navigation/native', () => ({useIsFocused: () => true}));

function renderTimer() {
  jest.useFakeTimers({now: new Date('2027-01-09T12:00')});
  const services = createTestServices();
  const {result, unmount} = renderHook(
    () => useStudyTimer({type: 'level', refId: 'level'}),
    {
      wrapper: ({children}) => (
        <ServicesContext value={services}>{children}</ServicesContext>
      ),
    },
  );
  const getSeconds = () =>
    getStudyStore(services).getState().daysByDate['2027-01-09'].seconds;
  return {markActivity: result.current, unmount, getSeconds};
}

it('counts the time until the screen closes', () => {
  const {markActivity, unmount, getSeconds} = renderTimer();

  jest.advanceTimersByTime(30_000);
  markActivity();
  jest.advanceTimersByTime(20_000);
  unmount();

  expect(getSeconds()).toBe(50);
});

it('stops counting after 45 s without an interaction', () => {
  const {markActivity, getSeconds} = renderTimer();

  jest.advanceTimersByTime(600_000);
  markActivity();

  expect(getSeconds()).toBe(45);
});
