import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EntryRow} from '@features/dictionary';
import {isWeak, useWordStats} from '@features/progress';
import {CardList, Notice, SectionTitle} from '@ui/components';
import {useDictionary} from '@core/dictionary';

const MAX_WORD_COUNT = 20;

/** The words that were answered wrongly most often. */
export function WeakWords(): ReactElement {
  const {t} = useTranslation();
  const dictionary = useDictionary();
  const entries = Object.values(useWordStats(state => state.statsByWordId))
    .filter(isWeak)
    .sort((first, second) => second.wrong - first.wrong)
    .flatMap(({wordId}) => dictionary?.getEntry(wordId) ?? [])
    .slice(0, MAX_WORD_COUNT);

  return (
    <>
      <SectionTitle>{t('progress.weakWords')}</SectionTitle>
      {entries.length === 0 ? (
        <Notice
          icon="check-circle"
          tone="success"
          message={t('progress.noWeakWords')}
        />
      ) : (
        <CardList>
          {entries.map(entry => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </CardList>
      )}
    </>
  );
}
