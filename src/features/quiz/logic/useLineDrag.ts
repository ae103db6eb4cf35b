import {useRef, useState} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';

import type {Point} from './matchGeometry';
import type {BoardCard} from './question';

/** In dp. A vertical movement is left to the scroll view. */
const ACTIVATION_OFFSET_X = 6;

interface LineDragOptions {
  findCard(point: Point): BoardCard | undefined;
  onConnect(startCard: BoardCard, endCard: BoardCard): void;
}

interface LineDrag {
  gesture: ReturnType<typeof usePanGesture>;
  /** Set while a line follows the finger. */
  line?: {startCard: BoardCard; end: Point};
}

export function useLineDrag({findCard, onConnect}: LineDragOptions): LineDrag {
  const startCardRef = useRef<BoardCard>(undefined);
  const [line, setLine] = useState<LineDrag['line']>();
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_OFFSET_X, ACTIVATION_OFFSET_X],
    onBegin: point => {
      startCardRef.current = findCard(point);
    },
    onUpdate: ({x, y}) => {
      const startCard = startCardRef.current;
      setLine(startCard && {startCard, end: {x, y}});
    },
    onDeactivate: event => {
      const startCard = startCardRef.current;
      const endCard = findCard(event);
      setLine(undefined);
      if (startCard && endCard && !event.canceled) {
        onConnect(startCard, endCard);
      }
    },
  });
  return {gesture, line};
}
