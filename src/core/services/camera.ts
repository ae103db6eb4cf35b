import type {ComponentType, Ref} from 'react';

/** An upright JPEG. Its size is in pixels. */
export interface Photo {
  path: string;
  width: number;
  height: number;
}

export interface ViewfinderHandle {
  /** Resolves to the path of a temporary image, which the caller deletes. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  /** False releases the camera. */
  isActive: boolean;
  isTorchOn: boolean;
  onReady(capabilities: {hasTorch: boolean}): void;
  onError(): void;
}

export interface Camera {
  /** The picture of the back camera, filling its parent. The permission must have been granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Resolves to the path of a temporary copy, which the caller deletes; `undefined` when dismissed. */
  pickPhoto(): Promise<string | undefined>;
  /** Writes a cached copy without metadata whose long side is at most `maxPixels`. Never enlarges. */
  scalePhoto(path: string, maxPixels: number): Promise<Photo>;
}
