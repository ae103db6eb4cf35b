import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {createLaoUtterance, PlayButton, VoiceTag} from '@features/audio';
import {type TextSpan, TitledCard} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';
import {getExample, type Word} from '@core/api';

import {splitExample} from '../logic/courseContent';
import {SentenceTexts} from './SentenceTexts';

interface ExampleCardProps {
  word: Word;
  onPlay: () => void;
}

export function ExampleCard({word, onPlay}: ExampleCardProps): ReactElement {
  const {t} = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const example = getExample(word);
  const utterance = createLaoUtterance(example);
  const laoSpans = splitExample(word).map<TextSpan>(({text, isHeadword}) => ({
    text,
    color: isHeadword ? 'primary' : 'text',
    backgroundColor: isHeadword ? 'primarySoft' : undefined,
  }));
  return (
    <TitledCard icon="notes" title={t('courses.example')}>
      <View style={[styles.content, !isSingleColumn && styles.inlineContent]}>
        <View style={!isSingleColumn && styles.inlineTexts}>
          <SentenceTexts sentence={example} laoSpans={laoSpans} />
        </View>
        <View style={[styles.content, isSingleColumn && styles.inlineContent]}>
          <PlayButton utterance={utterance} onPress={onPlay} />
          <PlayButton utterance={utterance} speed="slow" onPress={onPlay} />
        </View>
      </View>
      <VoiceTag utterance={utterance} />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
  inlineContent: {alignItems: 'center', flexDirection: 'row'},
  inlineTexts: {flex: 1},
});
