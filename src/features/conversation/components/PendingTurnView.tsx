import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {
  Notice,
  RaisedPressable,
  Skeleton,
  Text,
  TONE_COLORS,
} from '@ui/components';
import {
  radius,
  spacing,
  TOUCH_TARGET,
  useIsSingleColumn,
  useTheme,
} from '@ui/theme';

import type {PendingTurn} from '../logic/turn';
import {type Side, SIDE_COLORS} from './sides';

interface PendingTurnViewProps {
  pendingTurn: PendingTurn;
  side: Side;
  onChoose: (text: string) => void;
}

function PendingTurnStatus({
  pendingTurn,
  side,
  onChoose,
}: PendingTurnViewProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const isSingleColumn = useIsSingleColumn();
  const hintVariant = isSingleColumn ? 'caption' : 'body';
  const colors = SIDE_COLORS[side];
  const skeletonColor = TONE_COLORS[colors.tag].background;

  const renderProgress = (label: string): ReactElement => (
    <>
      <View style={styles.progress}>
        <ActivityIndicator color={theme.colors[colors.highlight]} />
        <Text
          variant="subheading"
          color={colors.text}
          style={styles.progressLabel}
        >{`${label}…`}</Text>
      </View>
      <Skeleton height={32} width="80%" color={skeletonColor} />
      <Skeleton height={20} width="55%" color={skeletonColor} />
    </>
  );

  switch (pendingTurn.status) {
    case 'recognizing':
      return renderProgress(t('conversation.recognizing'));
    case 'translating':
      return renderProgress(t('translate.translating'));
    case 'unrecognized':
      return (
        <>
          <Text variant="subheading" color={colors.text}>
            {t('recording.noSpeech')}
          </Text>
          <Text variant={hintVariant} color={colors.mutedText}>
            {t('conversation.noSpeechHint')}
          </Text>
        </>
      );
    case 'untranslated':
      return <Notice message={t('translate.untranslatedTitle')} />;
    case 'failed':
      return (
        <>
          <Notice
            icon="error"
            message={t(pendingTurn.messageKey)}
            action={{
              icon: 'refresh',
              label: t('common.retry'),
              onPress: pendingTurn.retryTurn,
            }}
          />
          <Text variant="caption" color={colors.mutedText}>
            {t('conversation.offlineHint')}
          </Text>
        </>
      );
    case 'uncertain':
      return (
        <>
          <Text variant={hintVariant} isBold color={colors.text}>
            {t('conversation.alternativesTitle')}
          </Text>
          {pendingTurn.alternatives.map(text => (
            <RaisedPressable
              key={text}
              borderRadius={radius.tile}
              contentStyle={styles.choice}
              onPress={() => onChoose(text)}
            >
              <Text variant={isSingleColumn ? 'subheading' : 'heading'}>
                {text}
              </Text>
            </RaisedPressable>
          ))}
        </>
      );
  }
}

export function PendingTurnView(props: PendingTurnViewProps): ReactElement {
  const {pendingTurn, side} = props;
  return (
    <View aria-live="polite" style={styles.container}>
      {pendingTurn.text !== undefined && (
        <Text variant="subheading" color={SIDE_COLORS[side].text}>
          {pendingTurn.text}
        </Text>
      )}
      <PendingTurnStatus {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 6},
  progress: {alignItems: 'center', flexDirection: 'row', gap: spacing.sm},
  progressLabel: {flex: 1},
  choice: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
  },
});
