import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {GoalCard, StreakBadge} from '@features/progress';
import {Screen, TabTopBar} from '@ui/components';

import {Catalogue} from '../components/Catalogue';
import {ContinueCard} from '../components/ContinueCard';
import {useCatalogueRefresh} from '../logic/useCatalogueRefresh';

export function LearnScreen(): ReactElement {
  const {t} = useTranslation();
  useCatalogueRefresh();
  return (
    <Screen
      header={
        <TabTopBar title={t('common.tabLearn')}>
          <StreakBadge />
        </TabTopBar>
      }
    >
      <ContinueCard />
      <Catalogue />
      <GoalCard />
    </Screen>
  );
}
