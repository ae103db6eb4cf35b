import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {DownloadsMenuRow} from '@features/downloads';
import {useFavourites} from '@features/favourites';
import {GoalMenuRow, StreakCard} from '@features/progress';
import {CardList, MenuRow, Screen, TabTopBar} from '@ui/components';
import {useIsSingleColumn} from '@ui/theme';

import {StudyTotals} from '../components/StudyTotals';

export function MeScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // With large text the totals come last, so that the menu starts on the first screen.
  const isSingleColumn = useIsSingleColumn();
  const favouriteCount = useFavourites(state => state.favourites.length);
  return (
    <Screen header={<TabTopBar title={t('common.tabMe')} />}>
      <StreakCard />
      {!isSingleColumn && <StudyTotals />}
      <CardList>
        <MenuRow
          icon="favorite"
          label={t('favourites.title')}
          detail={favouriteCount > 0 ? String(favouriteCount) : undefined}
          onPress={() => navigation.navigate('Favourites')}
        />
        <MenuRow
          icon="history"
          label={t('history.title')}
          onPress={() => navigation.navigate('History')}
        />
        <MenuRow
          icon="bar-chart"
          label={t('progress.title')}
          onPress={() => navigation.navigate('Progress')}
        />
        <GoalMenuRow />
        <DownloadsMenuRow />
        <MenuRow
          icon="settings"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
        <MenuRow
          icon="info"
          label={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </CardList>
      {isSingleColumn && <StudyTotals />}
    </Screen>
  );
}
