import {useImperativeHandle} from 'react';
import {View} from 'react-native';

import type {Camera, FileSystem, ViewfinderProps} from '@core/services';

/** A test starts or fails the camera by firing `ready` or `error` on the `viewfinder` element. */
export function createFakeCamera(files: FileSystem): Camera {
  let imageCount = 0;
  const writeImage = async () => {
    const path = `${files.cacheDirectory}/images/${++imageCount}.jpg`;
    await files.writeBytes(path, new Uint8Array([imageCount]));
    return path;
  };

  function Viewfinder({ref, ...props}: ViewfinderProps) {
    useImperativeHandle(ref, () => ({capturePhoto: writeImage}));
    return <View testID="viewfinder" {...props} />;
  }

  return {
    Viewfinder,
    pickPhoto: jest.fn(writeImage),
    scalePhoto: jest.fn(async () => ({
      path: await writeImage(),
      width: 800,
      height: 600,
    })),
  };
}
