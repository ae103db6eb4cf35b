import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Illustration, isIllustrationName, Text} from '@ui/components';
import {radius} from '@ui/theme';

import type {BoardCard} from '../logic/question';
import {useMeaning} from '../logic/useMeaning';
import {CardLabel} from './CardLabel';
import {ChoiceCard, type ChoiceStatus} from './ChoiceCard';

const BOARD_CARD_HEIGHT = 96;

interface BoardCardViewProps {
  card: BoardCard;
  status: ChoiceStatus;
  columnGap: number;
  testID?: string;
  onPress: () => void;
}

/** A face-up card of a match or memory board. */
export function BoardCardView({
  card,
  status,
  columnGap,
  ...pressableProps
}: BoardCardViewProps): ReactElement {
  const {word, side} = card;
  const meaning = useMeaning(word);
  return (
    <ChoiceCard
      accessibilityLabel={side === 'lao' ? word.lao : meaning}
      borderRadius={radius.tile}
      disabled={status === 'correct'}
      status={status}
      style={styles.card}
      {...pressableProps}
    >
      {side === 'lao' ? (
        <>
          <CardLabel size={21} columnGap={columnGap}>
            {word.lao}
          </CardLabel>
          <Text size={13} color="textMuted" align="center" isPhonetic>
            {word.roman}
          </Text>
        </>
      ) : (
        <>
          {isIllustrationName(word.illustration) && (
            <Illustration name={word.illustration} size={38} />
          )}
          <CardLabel size={word.illustration ? 16 : 20} columnGap={columnGap}>
            {meaning}
          </CardLabel>
        </>
      )}
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, minHeight: BOARD_CARD_HEIGHT},
});
