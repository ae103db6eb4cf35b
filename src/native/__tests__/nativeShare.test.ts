import Share from 'react-native-share';

import {nativeShare} from '../nativeShare';

jest.mock('react-native-share', () => ({open: jest.fn()}));

it('shares text as a message', async () => {
  await nativeShare.shareText('ສະບາຍດີ');
  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'ສະບາຍດີ',
    failOnCancel: false,
  });
});

it('shares a file by URI and MIME type', async () => {
  await nativeShare.shareFile('/cache/a.m4a', 'audio/mp4');
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/a.m4a',
    type: 'audio/mp4',
    failOnCancel: false,
  });
});
