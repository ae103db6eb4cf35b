import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';

import {IllustrationTile} from '@ui/components';
import {radius} from '@ui/theme';
import {useFileUri} from '@core/hooks';
import {useServices} from '@core/services';

const THUMBNAIL_SIZE = 56;

export function PhotoThumbnail({imageUri}: {imageUri: string}): ReactElement {
  const {files} = useServices();
  const {uri} = useFileUri(`${files.filesDirectory}/${imageUri}`);
  return uri ? (
    <Image
      accessibilityIgnoresInvertColors
      source={{uri}}
      style={styles.image}
      testID="photo-thumbnail"
    />
  ) : (
    <IllustrationTile name="camera-with-flash" size={THUMBNAIL_SIZE} />
  );
}

const styles = StyleSheet.create({
  image: {
    borderRadius: radius.small,
    height: THUMBNAIL_SIZE,
    width: THUMBNAIL_SIZE,
  },
});
