import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {BORDER_WIDTH, useTheme} from '@ui/theme';

import type {Point} from '../logic/matchGeometry';
import {CHOICE_APPEARANCES, type ChoiceStatus} from './ChoiceCard';

const LINE_WIDTH = 4;
const CONNECTOR_RADIUS = 6;

/** The dot on a card's inner edge, and the line that starts there. */
export interface Connector {
  point: Point;
  status: ChoiceStatus;
  lineEnd?: Point;
}

function createCurve(start: Point, end: Point): string {
  const middleX = (start.x + end.x) / 2;
  return `M${start.x} ${start.y}C${middleX} ${start.y} ${middleX} ${end.y} ${end.x} ${end.y}`;
}

export function MatchLines({
  connectors,
}: {
  connectors: Connector[];
}): ReactElement {
  const {colors} = useTheme();
  const getColor = (status: ChoiceStatus): string =>
    colors[CHOICE_APPEARANCES[status].shadow];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        {connectors.map(
          ({point, status, lineEnd}, index) =>
            lineEnd && (
              <Path
                key={index}
                d={createCurve(point, lineEnd)}
                fill="none"
                stroke={getColor(status)}
                strokeLinecap="round"
                strokeWidth={LINE_WIDTH}
              />
            ),
        )}
        {connectors.map(({point, status}, index) => (
          <Circle
            key={index}
            cx={point.x}
            cy={point.y}
            r={CONNECTOR_RADIUS}
            fill={status === 'idle' ? colors.surface : getColor(status)}
            stroke={status === 'idle' ? colors.primary : getColor(status)}
            strokeWidth={BORDER_WIDTH}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({overlay: {pointerEvents: 'none'}});
