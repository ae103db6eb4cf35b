import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '@ui/components';
import {type Photo, type Services, useServices} from '@core/services';

const MAX_PHOTO_PIXELS = 1600;

export interface PhotoControl {
  photo: Photo | undefined;
  isLoading: boolean;
  /** Makes a captured or picked image the current photo. Without a path nothing changes. */
  loadPhoto(imagePath: Promise<string | undefined> | undefined): Promise<void>;
  pickPhoto(): Promise<void>;
  discardPhoto(): void;
}

async function replaceWithScaledPhoto(
  {camera, files}: Services,
  imagePath: string,
): Promise<Photo> {
  try {
    return await camera.scalePhoto(imagePath, MAX_PHOTO_PIXELS);
  } finally {
    await files.removePath(imagePath);
  }
}

/** Holds the photo being translated, and deletes its temporary file when it is replaced or closed. */
export function usePhoto(): PhotoControl {
  const {t} = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const [photo, setPhoto] = useState<Photo>();
  const [isLoading, setIsLoading] = useState(false);

  useEffect(
    () => () => {
      if (photo) {
        services.files.removePath(photo.path);
      }
    },
    [services, photo],
  );

  const loadPhoto: PhotoControl['loadPhoto'] = async pendingPath => {
    setIsLoading(true);
    try {
      const imagePath = await pendingPath;
      if (imagePath) {
        setPhoto(await replaceWithScaledPhoto(services, imagePath));
      }
    } catch {
      showToast(t('camera.photoFailed'));
    }
    setIsLoading(false);
  };

  return {
    photo,
    isLoading,
    loadPhoto,
    pickPhoto: () => loadPhoto(services.camera.pickPhoto()),
    discardPhoto: () => setPhoto(undefined),
  };
}
