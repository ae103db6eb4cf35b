import type {ReactElement} from 'react';
import {View} from 'react-native';

import {
  FixedSizeText,
  IllustrationTile,
  isIllustrationName,
} from '@ui/components';
import {createStyleHook} from '@ui/theme';
import type {DictionaryEntry} from '@core/dictionary';
import artwork from '@assets/artwork.json';

const ILLUSTRATIONS_BY_WORD: Record<string, string> = artwork.wordIllustrations;
const LAO_CONSONANT = /[ກ-ຮໜໝ]/;

interface EntryPictureProps {
  entry: DictionaryEntry;
  size: number;
}

/** The word's illustration, or its initial consonant when it has none. */
export function EntryPicture({entry, size}: EntryPictureProps): ReactElement {
  const styles = useStyles();
  const isDefaultSense =
    entry.preferred === 'both' || entry.preferred === 'zh-lo';
  const illustration = ILLUSTRATIONS_BY_WORD[entry.zh];
  if (isDefaultSense && isIllustrationName(illustration)) {
    return <IllustrationTile name={illustration} size={size} />;
  }
  return (
    <View
      aria-hidden
      style={[styles.tile, {borderRadius: size / 3, height: size, width: size}]}
    >
      <FixedSizeText size={size * 0.42} color="textMuted">
        {LAO_CONSONANT.exec(entry.lao)?.[0] ?? entry.zh.charAt(0)}
      </FixedSizeText>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    justifyContent: 'center',
  },
}));
