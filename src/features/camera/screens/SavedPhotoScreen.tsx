import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useHistory} from '@features/history';
import {Screen, StatusView, TopBar} from '@ui/components';
import type {RootScreenProps} from '@core/navigation';

import {PhotoResult} from '../components/PhotoResult';

export function SavedPhotoScreen({
  navigation,
  route,
}: RootScreenProps<'SavedPhoto'>): ReactElement {
  const {t} = useTranslation();
  const {translationId} = route.params;
  const readPhoto = useHistory(state => state.readPhoto);
  const savedPhoto = useMemo(
    () => readPhoto(translationId),
    [readPhoto, translationId],
  );

  return (
    <Screen
      isScrollable={!savedPhoto}
      header={<TopBar title={t('camera.savedTitle')} />}
    >
      {savedPhoto ? (
        <PhotoResult photo={savedPhoto.photo} blocks={savedPhoto.blocks} />
      ) : (
        <StatusView
          illustration="thinking-face"
          title={t('camera.photoFailed')}
          action={{label: t('common.back'), onPress: navigation.goBack}}
        />
      )}
    </Screen>
  );
}
