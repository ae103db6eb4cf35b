import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {createTheme} from '@ui/theme';

const PETAL_PATH = 'M0 0C-15-10-22-29-12-42C-5-51 11-50 17-38C23-25 13-9 0 0Z';
const PETAL_ANGLES = [0, 72, 144, 216, 288];
const BRAND_COLORS = createTheme('jade', false, 1).colors;

interface FlowerProps {
  size: number;
  petalColor: string;
  centerColor: string;
}

/** The champa flower. */
export function Flower({
  size,
  petalColor,
  centerColor,
}: FlowerProps): ReactElement {
  const renderPetals = (fill: string, scale: number): ReactElement[] =>
    PETAL_ANGLES.map(angle => (
      <Path
        key={angle}
        d={PETAL_PATH}
        fill={fill}
        transform={`rotate(${angle}) scale(${scale})`}
      />
    ));

  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      {renderPetals(petalColor, 1)}
      {renderPetals(centerColor, 0.5)}
    </Svg>
  );
}

export function Logo({size}: {size: number}): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.logo,
        {borderRadius: size * 0.3, height: size, width: size},
      ]}
    >
      <Flower
        size={size * 0.76}
        petalColor={BRAND_COLORS.onPrimary}
        centerColor={BRAND_COLORS.accent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    alignItems: 'center',
    backgroundColor: BRAND_COLORS.primary,
    justifyContent: 'center',
  },
});
