import {Platform} from 'react-native';
import {check, openSettings, request} from 'react-native-permissions';

import {nativePermissions} from '../nativePermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it.each([
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['android', 'camera', 'android.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
])('requests the %s %s permission', async (platform, name, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await nativePermissions.requestPermission(name);

  expect(request).toHaveBeenLastCalledWith(expected);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('reads the checked status %s as %s', async (status, expected) => {
  check.mockResolvedValueOnce(status);

  expect(await nativePermissions.checkPermission('camera')).toBe(expected);
});

it.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
])('reads the requested status %s as %s', async (status, expected) => {
  request.mockResolvedValueOnce(status);

  expect(await nativePermissions.requestPermission('camera')).toBe(expected);
});

it('opens the settings of the application', async () => {
  await nativePermissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
