import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RoundButton, type RoundButtonVariant} from '@ui/components';

import {
  type FavouriteContent,
  findFavourite,
  useFavourites,
} from '../logic/favouritesStore';

interface FavouriteButtonProps {
  content: FavouriteContent;
  variant?: RoundButtonVariant;
  onPress?: () => void;
}

export function FavouriteButton({
  content,
  variant,
  onPress,
}: FavouriteButtonProps): ReactElement {
  const {t} = useTranslation();
  const favourite = useFavourites(state =>
    findFavourite(state.favourites, content),
  );
  const addFavourite = useFavourites(state => state.addFavourite);
  const removeFavourite = useFavourites(state => state.removeFavourite);

  const toggleFavourite = (): void => {
    onPress?.();
    if (favourite) {
      removeFavourite(favourite);
    } else {
      addFavourite(content);
    }
  };

  return favourite ? (
    <RoundButton
      icon="favorite"
      iconColor={variant === 'hero' ? 'accent' : 'danger'}
      label={t('favourites.remove')}
      variant={variant}
      onPress={toggleFavourite}
    />
  ) : (
    <RoundButton
      icon="favorite-outline"
      label={t('favourites.add')}
      variant={variant}
      onPress={toggleFavourite}
    />
  );
}
