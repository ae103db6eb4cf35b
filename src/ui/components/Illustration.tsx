import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';

import {type ColorName, useTheme} from '@ui/theme';
import illustrations from '@assets/generated/illustrations.json';

export type IllustrationName = keyof typeof illustrations;

/** Server content can name an illustration that this release does not bundle. */
export function isIllustrationName(
  name: string | null | undefined,
): name is IllustrationName {
  return typeof name === 'string' && name in illustrations;
}

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export function Illustration({name, size}: IllustrationProps): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml
        width={size}
        height={size}
        xml={`<svg viewBox="0 0 32 32">${illustrations[name]}</svg>`}
      />
    </View>
  );
}

interface IllustrationTileProps extends IllustrationProps {
  backgroundColor?: ColorName;
  isRound?: boolean;
}

export function IllustrationTile({
  name,
  size,
  backgroundColor = 'surfaceMuted',
  isRound = false,
}: IllustrationTileProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          backgroundColor: colors[backgroundColor],
          borderRadius: isRound ? size / 2 : size / 3,
          height: size,
          width: size,
        },
      ]}
    >
      <Illustration name={name} size={Math.round(size * 0.64)} />
    </View>
  );
}

/** The picture of a course, topic or tool. Some illustrations are dark, so its tile is light at night. */
export function CategoryTile({
  backgroundColor,
  ...illustrationProps
}: IllustrationProps & {backgroundColor: ColorName}): ReactElement {
  const {isNight} = useTheme();
  return (
    <IllustrationTile
      {...illustrationProps}
      backgroundColor={isNight ? 'text' : backgroundColor}
    />
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
