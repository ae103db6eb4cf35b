import {Canvas, Group} from '@shopify/react-native-skia';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {type SharedValue, useDerivedValue} from 'react-native-reanimated';

import {useTheme} from '@ui/theme';

import {getLetterTemplate} from '../logic/letterTemplate';
import type {Stroke} from '../logic/stroke';
import {InkPath} from './InkPath';
import {LetterGuide} from './LetterGuide';
import {StartMark} from './StartMark';

interface TracingCanvasProps {
  letter: string;
  strokes: readonly Stroke[];
  /** dp per canvas unit. */
  scale: number;
  demonstrationProgress: SharedValue<number>;
}

export function TracingCanvas({
  letter,
  strokes,
  scale,
  demonstrationProgress: progress,
}: TracingCanvasProps): ReactElement {
  // Skia has its own React renderer, so the canvas's children cannot read the theme context.
  const {colors} = useTheme();
  const template = useMemo(() => getLetterTemplate(letter), [letter]);
  const isEmpty = strokes.length === 0;
  const demonstrationOpacity = useDerivedValue<number>(() =>
    progress.get() > 0 ? 1 : 0,
  );
  const startMarkOpacity = useDerivedValue(() =>
    isEmpty ? 1 : demonstrationOpacity.get(),
  );

  return (
    <Canvas style={styles.canvas}>
      <Group transform={[{scale}]}>
        <LetterGuide colors={colors} template={template} />
        {strokes.map((stroke, index) => (
          <InkPath key={index} color={colors.primary} stroke={stroke} />
        ))}
        <Group opacity={demonstrationOpacity}>
          <InkPath
            color={colors.accent}
            progress={progress}
            stroke={template.centerLine}
          />
        </Group>
        <Group opacity={startMarkOpacity}>
          <StartMark
            centerLine={template.centerLine}
            colors={colors}
            progress={progress}
          />
        </Group>
      </Group>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: {flex: 1, pointerEvents: 'none'},
});
