import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  type CameraRef,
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
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({
    // The default is HEIC on iOS.
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useEffect(() => {
    if (hasTorch && isRunning) {
      // Android rejects a change that is superseded by the next one or by the camera closing.
      // The `torchMode` property would report that to `onError` as a camera failure.
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => {});
    }
  }, [hasTorch, isRunning, isTorchOn]);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () =>
      (await photoOutput.capturePhotoToFile({}, {})).filePath,
  }));

  return (
    <Camera
      ref={cameraRef}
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
    />
  );
}
