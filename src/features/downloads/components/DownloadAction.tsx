import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  ConfirmSheet,
  RoundButton,
  type StatusAction,
} from '@ui/components';
import {useIsSingleColumn} from '@ui/theme';

import {
  type Download,
  formatMegabytes,
  sumInstalledBytes,
} from '../logic/download';
import {useDownloads} from '../logic/downloadsStore';

const START_BUTTONS = {
  none: {icon: 'download', labelKey: 'downloads.download'},
  failed: {icon: 'refresh', labelKey: 'common.retry'},
  stale: {icon: 'update', labelKey: 'downloads.update'},
} as const;

interface DownloadActionProps {
  download: Download;
}

function SecondaryButton(action: Required<StatusAction>): ReactElement {
  return useIsSingleColumn() ? (
    <Button {...action} variant="secondary" isCompact />
  ) : (
    <RoundButton {...action} variant="soft" />
  );
}

/** The button that starts or cancels a transfer; nothing when the package is up to date. */
export function TransferButton({
  download,
}: DownloadActionProps): ReactElement | null {
  const {t} = useTranslation();
  const startDownload = useDownloads(state => state.startDownload);
  const cancelDownload = useDownloads(state => state.cancelDownload);
  const {state, course} = download;
  if (state === 'ready') {
    return null;
  }
  return state === 'queued' || state === 'downloading' ? (
    <SecondaryButton
      icon="close"
      label={t('common.cancel')}
      onPress={() => cancelDownload(course)}
    />
  ) : (
    <Button
      icon={START_BUTTONS[state].icon}
      label={t(START_BUTTONS[state].labelKey)}
      isCompact
      onPress={() => startDownload(course)}
    />
  );
}

export function DeleteButton({download}: DownloadActionProps): ReactElement {
  const {t} = useTranslation();
  const deleteDownload = useDownloads(state => state.deleteDownload);
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteFiles = (): Promise<void> => deleteDownload(download.course);
  return (
    <>
      <SecondaryButton
        icon="delete"
        label={t('common.delete')}
        onPress={
          download.installedPackage ? () => setIsConfirming(true) : deleteFiles
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('downloads.deleteTitle')}
          message={t('downloads.deleteMessage', {
            size: formatMegabytes(sumInstalledBytes([download])),
          })}
          confirmLabel={t('common.delete')}
          onConfirm={deleteFiles}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
