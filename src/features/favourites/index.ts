export {FavouriteButton} from './components/FavouriteButton';
export {getFavouritesStore, useFavourites} from './logic/favouritesStore';
export {usePinnedFavouriteClips} from './logic/usePinnedFavouriteClips';
export {FavouritesScreen} from './screens/FavouritesScreen';
