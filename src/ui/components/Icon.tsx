import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {type ColorName, radius, useTheme} from '@ui/theme';
import icons from '@assets/generated/icons.json';

export type IconName = keyof typeof icons;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({
  name,
  size = 24,
  color = 'text',
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={icons[name]} fill={colors[color]} />
      </Svg>
    </View>
  );
}

interface IconCircleProps extends Required<IconProps> {
  diameter: number;
  backgroundColor: ColorName;
}

/** An icon on a circle, inside a larger control. */
export function IconCircle({
  diameter,
  backgroundColor,
  ...iconProps
}: IconCircleProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.circle,
        {
          backgroundColor: colors[backgroundColor],
          height: diameter,
          width: diameter,
        },
      ]}
    >
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderRadius: radius.pill,
    justifyContent: 'center',
  },
});
