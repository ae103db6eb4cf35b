import Share from 'react-native-share';

import type {SystemShare} from '@core/services';

import {convertPathToUri} from './fileUri';

export const nativeShare: SystemShare = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
  async shareFile(path, mimeType) {
    await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
