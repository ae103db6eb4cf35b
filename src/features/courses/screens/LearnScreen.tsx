import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {GoalCard, StreakBadge} from '@features/progress';
import {Screen, TabTopBar} from '@ui/components';

import {Catalogue} from '../components/Catalogue';
import {ContinueCard} from '../components/ContinueCard';
import {useCatalogueRefresh} from '../logic/useCatalogueRefresh';
import {useColumnCount} from '../logic/useColumnCount';

export function LearnScreen(): ReactElement {
  const {t} = useTranslation();
  // With large text, a fixed goal card would leave little room, and a last one would be screens away.
  const isSingleColumn = useColumnCount() === 1;
  useCatalogueRefresh();
  return (
    <Screen
      header={
        <TabTopBar title={t('common.tabLearn')}>
          <StreakBadge />
        </TabTopBar>
      }
      footer={!isSingleColumn && <GoalCard />}
    >
      <ContinueCard />
      {isSingleColumn && <GoalCard isStacked />}
      <Catalogue />
    </Screen>
  );
}
