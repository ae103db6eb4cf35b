import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFavourites} from '@features/favourites';
import {CardList, MenuRow, Screen, TabTopBar} from '@ui/components';

export function MeScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const favouriteCount = useFavourites(state => state.favourites.length);
  return (
    <Screen header={<TabTopBar title={t('common.tabMe')} />}>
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
    </Screen>
  );
}
