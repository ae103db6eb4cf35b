import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';

import type {Camera, Photo, ViewfinderProps} from '@core/services';

import {browserFileSystem, readFile, writeFile} from './browserFileSystem';
import {stopStream} from './browserPermissions';

const VIDEO_CONSTRAINTS = {facingMode: 'environment', width: 1920};
const VIDEO_STYLE: CSSProperties = {
  height: '100%',
  objectFit: 'cover',
  position: 'absolute',
  width: '100%',
};

async function writeTemporaryImage(image: Blob): Promise<string> {
  const path = `${browserFileSystem.cacheDirectory}/${crypto.randomUUID()}.jpg`;
  await writeFile(path, [image]);
  return path;
}

async function encodePhoto(
  source: CanvasImageSource,
  width: number,
  height: number,
): Promise<Photo> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality: 0.85});
  return {path: await writeTemporaryImage(jpeg), width, height};
}

/** A webcam has no torch, so the torch brightens the picture. */
function BrowserViewfinder({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current!;
    if (!isActive) {
      return undefined;
    }
    const request = navigator.mediaDevices.getUserMedia({
      video: VIDEO_CONSTRAINTS,
    });
    request.then(
      stream => (video.srcObject = stream),
      () => reportError(),
    );
    return () => {
      request.then(stopStream, () => {});
    };
  }, [isActive]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const video = videoRef.current!;
      return (await encodePhoto(video, video.videoWidth, video.videoHeight))
        .path;
    },
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      onPlaying={() => onReady({hasTorch: true})}
      style={{...VIDEO_STYLE, filter: `brightness(${isTorchOn ? 1.2 : 1})`}}
    />
  );
}

export const browserCamera: Camera = {
  Viewfinder: BrowserViewfinder,

  async pickPhoto() {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file && writeTemporaryImage(file);
  },

  async scalePhoto(path, maxPixels) {
    const bitmap = await createImageBitmap(await readFile(path));
    const {width, height} = bitmap;
    const scale = Math.min(1, maxPixels / Math.max(width, height));
    return encodePhoto(
      bitmap,
      Math.round(width * scale),
      Math.round(height * scale),
    );
  },
};
