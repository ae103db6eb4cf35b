import Clipboard from '@react-native-clipboard/clipboard';

import {nativeClipboard} from '../nativeClipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));

it('copies text to the system clipboard', () => {
  nativeClipboard.copyText('ຂອບໃຈ');
  expect(Clipboard.setString).toHaveBeenCalledWith('ຂອບໃຈ');
});
