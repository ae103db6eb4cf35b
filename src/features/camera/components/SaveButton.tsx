import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type TranslatedPhoto, useHistory} from '@features/history';
import {Button, useShowToast} from '@ui/components';

export function SaveButton({
  translatedPhoto,
}: {
  translatedPhoto: TranslatedPhoto;
}): ReactElement {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const addPhoto = useHistory(state => state.addPhoto);
  const [status, setStatus] = useState<'unsaved' | 'saving' | 'saved'>(
    'unsaved',
  );

  const savePhoto = async (): Promise<void> => {
    setStatus('saving');
    try {
      await addPhoto(translatedPhoto);
      setStatus('saved');
    } catch {
      setStatus('unsaved');
      showToast(t('camera.saveFailed'));
    }
  };

  return (
    <Button
      disabled={status !== 'unsaved'}
      icon={status === 'saved' ? 'check' : undefined}
      label={t(status === 'saved' ? 'camera.saved' : 'camera.save')}
      onPress={savePhoto}
    />
  );
}
