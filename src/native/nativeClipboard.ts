import SystemClipboard from '@react-native-clipboard/clipboard';

import type {Clipboard} from '@core/services';

export const nativeClipboard: Clipboard = {
  copyText: text => SystemClipboard.setString(text),
};
