import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {PhraseSection} from '@features/dictionary';
import {Card, HeroCard, Notice, Skeleton, StatusView} from '@ui/components';
import {spacing} from '@ui/theme';

import type {TranslationResult} from '../logic/useLiveTranslation';
import type {Translator} from '../logic/useTranslator';
import {ResultCard} from './ResultCard';
import {StartSuggestions} from './StartSuggestions';

/** Everything below the input, for each state of the translation. */
export function TranslationOutput({
  translator,
}: {
  translator: Translator;
}): ReactElement {
  const {t} = useTranslation();
  const {state, input, loadText} = translator;

  const renderResult = (
    result: TranslationResult,
    isStale: boolean,
  ): ReactElement => (
    <View
      aria-busy={isStale}
      style={[styles.result, isStale && styles.staleResult]}
    >
      <ResultCard result={result} onUse={translator.markResultUsed} />
      {result.unknownWords.length > 0 && (
        <Notice
          message={t('translate.unknownWords', {
            words: result.unknownWords.join(', '),
          })}
        />
      )}
      <PhraseSection
        title={t('translate.relatedPhrases')}
        direction={result.direction}
        phrases={result.phrases}
        onSelect={({source, direction}) => loadText(source, direction)}
      />
    </View>
  );

  switch (state.status) {
    case 'idle':
      return (
        <StartSuggestions direction={input.direction} onSelectText={loadText} />
      );
    case 'loading':
      return state.previousResult ? (
        renderResult(state.previousResult, true)
      ) : (
        <HeroCard
          accessible
          accessibilityLabel={t('translate.translating')}
          style={styles.skeleton}
        >
          <Skeleton height={24} width={88} color="heroOverlay" />
          <Skeleton height={40} width="85%" color="heroOverlay" />
          <Skeleton height={20} width="55%" color="heroOverlay" />
          <Skeleton height={48} color="heroOverlay" />
        </HeroCard>
      );
    case 'translated':
      return renderResult(state.result, false);
    case 'untranslated':
      return (
        <Card>
          <StatusView
            illustration="thinking-face"
            title={t('translate.untranslatedTitle')}
            message={t('translate.untranslatedHint')}
            isCompact
          />
        </Card>
      );
    case 'failed':
      return (
        <Card>
          <StatusView
            illustration="satellite-antenna"
            title={t(state.messageKey)}
            message={t('translate.offlineHint')}
            action={{
              icon: 'refresh',
              label: t('common.retry'),
              onPress: translator.retryTranslation,
            }}
            isCompact
          />
        </Card>
      );
  }
}

const styles = StyleSheet.create({
  result: {gap: spacing.md},
  staleResult: {opacity: 0.55, pointerEvents: 'none'},
  skeleton: {gap: spacing.md},
});
