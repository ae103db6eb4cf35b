import {DashPathEffect, Path} from '@shopify/react-native-skia';
import {type ReactElement, useMemo} from 'react';

import type {Theme} from '@ui/theme';

import type {LetterTemplate} from '../logic/letterTemplate';
import {CANVAS_SIZE, formatStrokePath} from '../logic/stroke';

const CENTER = CANVAS_SIZE / 2;
const GRID_PATH = `M${CENTER} 0V${CANVAS_SIZE}M0 ${CENTER}H${CANVAS_SIZE}`;
const GRID_DASH_INTERVALS = [18, 20];
const GLYPH_OPACITY = 0.22;
const CENTER_LINE_DOT_INTERVALS = [1, 27];

interface LetterGuideProps {
  template: LetterTemplate;
  colors: Theme['colors'];
}

/** The guide lines, the glyph and its dotted centre line. */
export function LetterGuide({
  template,
  colors,
}: LetterGuideProps): ReactElement {
  const centerLinePath = useMemo(
    () => formatStrokePath(template.centerLine),
    [template],
  );
  return (
    <>
      <Path
        color={colors.border}
        path={GRID_PATH}
        strokeWidth={5}
        style="stroke"
      >
        <DashPathEffect intervals={GRID_DASH_INTERVALS} />
      </Path>
      <Path
        color={colors.textMuted}
        opacity={GLYPH_OPACITY}
        path={template.outline}
      />
      <Path
        color={colors.textMuted}
        path={centerLinePath}
        strokeCap="round"
        strokeWidth={8}
        style="stroke"
      >
        <DashPathEffect intervals={CENTER_LINE_DOT_INTERVALS} />
      </Path>
    </>
  );
}
