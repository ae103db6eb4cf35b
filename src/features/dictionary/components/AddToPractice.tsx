import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFavourites} from '@features/favourites';
import {isDue, useWordStats} from '@features/progress';
import {Button, Notice} from '@ui/components';
import {useServices} from '@core/services';

/** Offers to make a favourited word due for practice. */
export function AddToPractice({wordId}: {wordId: string}): ReactElement | null {
  const {t} = useTranslation();
  const {clock} = useServices();
  const isFavourite = useFavourites(({favourites}) =>
    favourites.some(({kind, refId}) => kind === 'word' && refId === wordId),
  );
  const stat = useWordStats(state => state.statsByWordId[wordId]);
  const addToPractice = useWordStats(state => state.addToPractice);

  if (!isFavourite) {
    return null;
  }
  return stat && isDue(stat, clock.now()) ? (
    <Notice icon="check-circle" tone="success" message={t('practice.added')} />
  ) : (
    <Button
      icon="bolt"
      label={t('practice.add')}
      variant="secondary"
      onPress={() => addToPractice(wordId)}
    />
  );
}
