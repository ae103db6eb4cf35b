import {useImperativeHandle} from 'react';
import {View} from 'react-native';

import type {VideoViewProps} from '@core/services';

/** Returns a view that records its commands in `handle`. A test fires its events by test ID. */
export function createFakeVideoView() {
  const handle = {
    resumePlayback: jest.fn(),
    pausePlayback: jest.fn(),
    seekTo: jest.fn(),
    enterPictureInPicture: jest.fn(),
  };
  function FakeVideoView({ref, ...props}: VideoViewProps) {
    useImperativeHandle(ref, () => handle);
    return <View testID="video-view" {...props} />;
  }
  return Object.assign(FakeVideoView, {handle});
}
