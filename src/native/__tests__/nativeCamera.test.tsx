import ImageResizer from '@bam.tech/react-native-image-resizer';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {launchImageLibrary} from 'react-native-image-picker';
import {useCameraDevice, usePhotoOutput} from 'react-native-vision-camera';

import {nativeCamera} from '../nativeCamera';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({
    path: '/cache/b.JPEG',
    uri: 'file:///cache/b.JPEG',
    width: 1200,
    height: 1600,
  })),
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(() => ({
    capturePhotoToFile: async () => ({filePath: '/tmp/a.jpg'}),
  })),
}));

function renderViewfinder({hasTorch = true} = {}) {
  useCameraDevice.mockReturnValue({hasTorch});
  const props = {ref: createRef(), onReady: jest.fn(), onError: jest.fn()};
  const setTorchMode = jest.fn(async () => {});
  render(<nativeCamera.Viewfinder {...props} isActive isTorchOn />, {
    createNodeMock: () => ({controller: {setTorchMode}}),
  });
  return {...props, setTorchMode};
}

it('captures a JPEG file', async () => {
  const {ref} = renderViewfinder();

  expect(await ref.current.capturePhoto()).toBe('/tmp/a.jpg');
  expect(usePhotoOutput).toHaveBeenCalledWith({containerFormat: 'jpeg'});
});

it('reports the torch once the camera has started', () => {
  const {onReady} = renderViewfinder();
  fireEvent(screen.root, 'started');

  expect(onReady).toHaveBeenCalledWith({hasTorch: true});
});

it('sets the torch only while the camera runs', () => {
  const {setTorchMode} = renderViewfinder();
  expect(setTorchMode).not.toHaveBeenCalled();

  fireEvent(screen.root, 'started');
  expect(setTorchMode).toHaveBeenCalledWith('on');
});

it('sets no torch mode on a device without a torch', () => {
  const {setTorchMode} = renderViewfinder({hasTorch: false});
  fireEvent(screen.root, 'started');

  expect(setTorchMode).not.toHaveBeenCalled();
});

it('reports no camera error when a torch change is rejected', async () => {
  const {setTorchMode, onError} = renderViewfinder();
  setTorchMode.mockRejectedValue(new Error('OperationCanceledException'));
  await act(async () => fireEvent(screen.root, 'started'));

  expect(setTorchMode).toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

it('returns the path of a picked photo', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///tmp/my%20menu.jpg'}],
  });

  expect(await nativeCamera.pickPhoto()).toBe('/tmp/my menu.jpg');
});

it('returns no path when the picker is dismissed', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await nativeCamera.pickPhoto()).toBeUndefined();
});

it('rejects when the picker reports an error', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'others'});

  await expect(nativeCamera.pickPhoto()).rejects.toThrow('others');
});

it('scales only down, and drops the metadata', async () => {
  const photo = await nativeCamera.scalePhoto('/tmp/a.jpg', 1600);

  expect(photo).toEqual({path: '/cache/b.JPEG', width: 1200, height: 1600});
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///tmp/a.jpg',
    1600,
    1600,
    'JPEG',
    85,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});
