import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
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
  children: ReactNode;
}

export function PhotoFrame({size, children}: PhotoFrameProps): ReactElement {
  return <View style={[useStyles().frame, size]}>{children}</View>;
}

const useStyles = createStyleHook(({colors}) => ({
  frame: {
    alignSelf: 'center',
    backgroundColor: colors.border,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
