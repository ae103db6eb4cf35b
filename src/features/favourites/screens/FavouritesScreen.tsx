import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';

import {SpokenPairRow} from '@features/audio';
import {
  CardSegment,
  ChoiceChips,
  listContentStyle,
  Screen,
  type StatusAction,
  StatusView,
  TopBar,
} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';
import {useOpenTab} from '@core/navigation';

import {FavouriteButton} from '../components/FavouriteButton';
import {
  type Favourite,
  FAVOURITE_KINDS,
  useFavourites,
} from '../logic/favouritesStore';

const FILTERS = ['all', ...FAVOURITE_KINDS] as const;
type Filter = (typeof FILTERS)[number];

export function FavouritesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [filter, setFilter] = useState<Filter>('all');
  const allFavourites = useFavourites(state => state.favourites);
  // With large text, filters would push the action of an empty list off the screen.
  const hasFilters = !useIsSingleColumn() || allFavourites.length > 0;
  const favourites = allFavourites.filter(
    ({kind}) => filter === 'all' || kind === filter,
  );

  const openFavourite = ({
    kind,
    refId,
    direction,
    source,
    target,
  }: Favourite): void => {
    if (kind === 'word') {
      navigation.navigate('DictionaryEntry', {entryId: refId});
    } else {
      navigation.navigate('FullScreenText', {direction, source, target});
    }
  };
  const emptyAction: StatusAction =
    filter === 'translation'
      ? {
          icon: 'translate',
          label: t('history.emptyAction'),
          onPress: () => openTab('Translate'),
        }
      : {
          icon: 'dictionary',
          label: t('favourites.openDictionary'),
          onPress: () => openTab('Dictionary'),
        };

  return (
    <Screen
      isScrollable={false}
      header={<TopBar title={t('favourites.title')} />}
    >
      <FlatList
        contentContainerStyle={listContentStyle}
        data={favourites}
        ListHeaderComponent={
          hasFilters ? (
            <ChoiceChips
              choices={FILTERS.map(value => ({
                value,
                label: t(`favourites.filter_${value}`),
              }))}
              selectedValue={filter}
              onSelect={setFilter}
            />
          ) : null
        }
        ListHeaderComponentStyle={styles.filters}
        renderItem={({item: favourite, index}) => (
          <CardSegment index={index} count={favourites.length}>
            <SpokenPairRow
              direction={favourite.direction}
              source={favourite.source}
              target={favourite.target}
              roman={favourite.roman}
              onPress={() => openFavourite(favourite)}
              testID="favourite-row"
            >
              <FavouriteButton content={favourite} />
            </SpokenPairRow>
          </CardSegment>
        )}
        ListEmptyComponent={
          <StatusView
            illustration="sparkling-heart"
            illustrationBackground="dangerSoft"
            title={t('favourites.emptyTitle')}
            message={t('favourites.emptyHint')}
            action={emptyAction}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {paddingBottom: spacing.md},
});
