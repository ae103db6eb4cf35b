import {createMMKV} from 'react-native-mmkv';

import {createNativeStorage} from '../nativeStorage';

jest.mock('react-native-mmkv', () => ({createMMKV: jest.fn()}));

it('opens the file with the fixed ID and recovery enabled', () => {
  createNativeStorage();
  expect(createMMKV).toHaveBeenCalledWith({
    id: 'champa',
    recoveryStrategy: 'recover-on-error',
  });
});
