import {useWindowDimensions} from 'react-native';

import {useTextScale} from '@ui/theme';

/** Below this window width, in dp at a font scale of 1, a long title breaks inside a half-width tile. */
const MIN_TWO_TILE_WIDTH = 336;

/** The number of columns of the Learn tab. */
export function useColumnCount(): number {
  const {width} = useWindowDimensions();
  return width / useTextScale() < MIN_TWO_TILE_WIDTH ? 1 : 2;
}
