import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {CANVAS_SIZE, type Stroke} from '@features/handwriting';

/** Lays out the rendered `TracingPad` with a side of `width` dp and draws `strokes`, given in dp. */
export async function drawStrokes(
  strokes: readonly Stroke[],
  width = CANVAS_SIZE,
) {
  fireEvent(screen.getByTestId('drawing-area'), 'layout', {
    nativeEvent: {layout: {width, height: width}},
  });
  for (const stroke of strokes) {
    const events = stroke.map((point, index) => ({
      ...point,
      state: index === 0 ? State.BEGAN : State.ACTIVE,
    }));
    await act(async () =>
      fireGestureHandler(getByGestureTestId('drawing-gesture'), events),
    );
  }
}
