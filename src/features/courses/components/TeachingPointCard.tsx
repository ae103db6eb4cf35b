import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Card, IllustrationTile, Text} from '@ui/components';
import {spacing} from '@ui/theme';
import type {TeachingPoint} from '@core/api';
import {normalizeText} from '@core/text';

import {SymbolTile} from './SymbolTile';

const TILE_SIZE = 68;

function describeTeachingPoint(t: TFunction, point: TeachingPoint): string {
  switch (point.kind) {
    case 'consonant':
      return t(`courses.consonant_${point.class}`);
    case 'tone':
      return t(`dictionary.tone_${point.tone}`);
    case 'numeral':
      // Normalisation converts Lao digits to ASCII digits.
      return `${t('courses.teaches_numeral')} ${normalizeText(point.symbol)}`;
    default:
      return t(`courses.teaches_${point.kind}`);
  }
}

/** What a word of the pronunciation course demonstrates. */
export function TeachingPointCard({
  point,
}: {
  point: TeachingPoint;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card accessible style={styles.card}>
      {point.kind === 'tone' ? (
        <IllustrationTile
          name="musical-notes"
          size={TILE_SIZE}
          backgroundColor="primarySoft"
        />
      ) : (
        <SymbolTile symbol={point.symbol} size={TILE_SIZE} />
      )}
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {t('courses.teaches')}
        </Text>
        <Text variant="subheading">{describeTeachingPoint(t, point)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: {flexBasis: 150, flexGrow: 1},
});
