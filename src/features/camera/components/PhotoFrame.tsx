import type {ReactElement, ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {clamp} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {
  createStyleHook,
  radius,
  SCREEN_GUTTER,
  useIsSingleColumn,
} from '@ui/theme';

import type {Size} from '../logic/blockLayout';

const BACKDROP_BLUR_RADIUS = 20;
const MIN_HEIGHT = 140;
/** Shares of the window height. Large text needs more room for the list. */
const MAX_HEIGHT_RATIO = 0.38;
const SINGLE_COLUMN_MAX_HEIGHT_RATIO = 0.26;

export function usePhotoFrameSize(photo: Size): Size {
  const window = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const maxHeightRatio = useIsSingleColumn()
    ? SINGLE_COLUMN_MAX_HEIGHT_RATIO
    : MAX_HEIGHT_RATIO;
  const width = window.width - insets.left - insets.right - 2 * SCREEN_GUTTER;
  return {
    width,
    height: clamp(
      (width * photo.height) / photo.width,
      MIN_HEIGHT,
      window.height * maxHeightRatio,
    ),
  };
}

interface PhotoFrameProps {
  size: Size;
  /** A dark, blurred copy of the photo fills the area that the photo leaves. */
  uri: string | undefined;
  children: ReactNode;
}

export function PhotoFrame({
  size,
  uri,
  children,
}: PhotoFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, size]}>
      {uri && (
        <Image
          accessibilityIgnoresInvertColors
          blurRadius={BACKDROP_BLUR_RADIUS}
          source={{uri}}
          style={[styles.backdrop, size]}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  frame: {
    alignSelf: 'center',
    backgroundColor: colors.scrim,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  backdrop: {opacity: 0.5, position: 'absolute', transform: [{scale: 1.3}]},
  scrim: {backgroundColor: colors.scrim},
}));
