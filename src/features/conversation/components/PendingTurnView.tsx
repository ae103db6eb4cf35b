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
  const choiceVariant = useIsSingleColumn() ? 'subheading' : 'heading';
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
  const renderTitle = (title: string): ReactElement => (
    <Text variant="subheading" color={colors.text}>
      {title}
    </Text>
  );

  switch (pendingTurn.status) {
    case 'recognizing':
      return renderProgress(t('conversation.recognizing'));
    case 'translating':
      return renderProgress(t('translate.translating'));
    case 'unrecognized':
      return (
        <>
          {renderTitle(t('recording.noSpeech'))}
          <Text color={colors.mutedText}>{t('conversation.noSpeechHint')}</Text>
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
          {renderTitle(t('conversation.alternativesTitle'))}
          {pendingTurn.alternatives.map(text => (
            <RaisedPressable
              key={text}
              borderRadius={radius.tile}
              contentStyle={styles.choice}
              onPress={() => onChoose(text)}
            >
              <Text variant={choiceVariant}>{text}</Text>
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
