import {useRef, useState} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';

import type {Stroke, Vector} from './stroke';

interface DrawingOptions {
  /** dp per canvas unit. */
  scale: number;
  isEnabled: boolean;
  onBeginStroke: () => void;
  onEndStroke: (stroke: Stroke) => void;
}

interface DrawingGesture {
  gesture: ReturnType<typeof usePanGesture>;
  /** Empty while no finger is on the canvas. */
  activeStroke: Stroke;
}

export function useDrawingGesture({
  scale,
  isEnabled,
  onBeginStroke,
  onEndStroke,
}: DrawingOptions): DrawingGesture {
  const [activeStroke, setActiveStroke] = useState<Stroke>([]);
  // Several touch events can arrive between two renders.
  const strokeRef = useRef(activeStroke);

  const updateStroke = (stroke: Stroke): void => {
    strokeRef.current = stroke;
    setActiveStroke(stroke);
  };
  const appendPoint = ({x, y}: Vector): void =>
    updateStroke([
      ...strokeRef.current,
      {x: Math.round(x / scale), y: Math.round(y / scale)},
    ]);

  const gesture = usePanGesture({
    testID: 'drawing-gesture',
    enabled: isEnabled,
    runOnJS: true,
    // Activating on the first movement claims the touch before a parent ScrollView can.
    minDistance: 0,
    maxPointers: 1,
    onBegin: event => {
      onBeginStroke();
      appendPoint(event);
    },
    onActivate: event => appendPoint(event),
    onUpdate: event => appendPoint(event),
    onFinalize: () => {
      onEndStroke(strokeRef.current);
      updateStroke([]);
    },
  });

  return {gesture, activeStroke};
}
