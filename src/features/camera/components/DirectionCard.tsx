import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card, DirectionToggle, Divider, Text} from '@ui/components';
import {spacing} from '@ui/theme';
import {getSourceLanguage} from '@core/text';

/** Chinese and Lao are always translated into each other; the direction decides only other languages. */
export function DirectionCard(
  props: ComponentProps<typeof DirectionToggle>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <DirectionToggle {...props} />
      <Divider />
      <Text
        variant="label"
        isBold={false}
        color="textMuted"
        align="center"
        style={styles.hint}
      >
        {t(`camera.directionHint_${getSourceLanguage(props.direction)}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  hint: {paddingHorizontal: spacing.md, paddingVertical: 6},
});
