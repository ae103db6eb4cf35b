import ImageResizer from '@bam.tech/react-native-image-resizer';
import {launchImageLibrary} from 'react-native-image-picker';

import type {Camera} from '@core/services';

import {convertPathToUri, convertUriToPath} from './fileUri';
import {NativeViewfinder} from './NativeViewfinder';

const JPEG_QUALITY = 85;
/** The resizer applies the EXIF orientation by itself. */
const ROTATION_DEGREES = 0;
/** Metadata includes the location. */
const KEEPS_METADATA = false;

export const nativeCamera: Camera = {
  Viewfinder: NativeViewfinder,

  async pickPhoto() {
    const {assets, errorCode, errorMessage} = await launchImageLibrary({
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`image picker failed with ${errorCode}: ${errorMessage}`);
    }
    const uri = assets?.[0]?.uri;
    return uri && convertUriToPath(uri);
  },

  async scalePhoto(sourcePath, maxPixels) {
    const {path, width, height} = await ImageResizer.createResizedImage(
      convertPathToUri(sourcePath),
      maxPixels,
      maxPixels,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      null,
      KEEPS_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return {path, width, height};
  },
};
