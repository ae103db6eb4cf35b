import {type ReactElement, useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type {ViewfinderProps} from '@core/services';

export function NativeViewfinder({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const hasTorch = useCameraDevice('back')?.hasTorch ?? false;
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({
    // The default is HEIC on iOS.
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });
  const torchMode = isTorchOn ? 'on' : 'off';

  useImperativeHandle(ref, () => ({
    capturePhoto: async () =>
      (await photoOutput.capturePhotoToFile({}, {})).filePath,
  }));

  return (
    <Camera
      device="back"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      isActive={isActive}
      onError={onError}
      onStarted={() => {
        setIsRunning(true);
        onReady({hasTorch});
      }}
      onStopped={() => setIsRunning(false)}
      outputs={[photoOutput]}
      style={StyleSheet.absoluteFill}
      // Any torch mode is an error without a torch, and on Android while the camera is closed.
      torchMode={hasTorch && isRunning ? torchMode : undefined}
    />
  );
}
