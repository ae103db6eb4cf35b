import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {Button, Card} from '@ui/components';
import {BORDER_WIDTH, radius, spacing} from '@ui/theme';

import {CANVAS_SIZE, type Stroke} from '../logic/stroke';
import {useDemonstration} from '../logic/useDemonstration';
import {useDrawingGesture} from '../logic/useDrawingGesture';
import {TracingCanvas} from './TracingCanvas';

/** A drag on the canvas does not scroll, so the canvas must never fill the viewport. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.45;

interface TracingPadProps {
  /** A letter for which `hasLetterTemplate` is true. */
  letter: string;
  strokes: readonly Stroke[];
  onChangeStrokes: (strokes: Stroke[]) => void;
  /** Blocks drawing and clearing. The demonstration stays available. */
  isDisabled?: boolean;
}

export function TracingPad({
  letter,
  strokes,
  onChangeStrokes,
  isDisabled = false,
}: TracingPadProps): ReactElement {
  const {t} = useTranslation();
  const maxWidth = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const [width, setWidth] = useState(0);
  const scale = width / CANVAS_SIZE;
  const {progress, playDemonstration, stopDemonstration} =
    useDemonstration(letter);
  const {gesture, activeStroke} = useDrawingGesture({
    scale,
    isEnabled: !isDisabled && width > 0,
    onBeginStroke: stopDemonstration,
    onEndStroke: stroke => onChangeStrokes([...strokes, stroke]),
  });

  return (
    <View style={styles.pad}>
      <Card style={[styles.card, {maxWidth}]}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            accessibilityLabel={t('handwriting.canvas', {letter})}
            accessibilityRole="image"
            onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
            style={styles.drawingArea}
            testID="drawing-area"
          >
            <TracingCanvas
              demonstrationProgress={progress}
              letter={letter}
              scale={scale}
              strokes={[...strokes, activeStroke].filter(
                stroke => stroke.length > 0,
              )}
            />
          </View>
        </GestureDetector>
      </Card>
      <View style={styles.buttons}>
        <Button
          isCompact
          icon="play-circle"
          label={t('handwriting.showStrokes')}
          onPress={playDemonstration}
          variant="secondary"
        />
        <Button
          isCompact
          disabled={isDisabled || strokes.length === 0}
          icon="undo"
          label={t('handwriting.clear')}
          onPress={() => onChangeStrokes([])}
          variant="secondary"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {alignItems: 'center', gap: spacing.md},
  card: {padding: 0, width: '100%'},
  drawingArea: {
    aspectRatio: 1,
    borderRadius: radius.card - BORDER_WIDTH,
    overflow: 'hidden',
  },
  buttons: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    justifyContent: 'center',
  },
});
