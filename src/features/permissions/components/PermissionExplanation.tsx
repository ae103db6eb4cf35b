import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  type IconName,
  type IllustrationName,
  Notice,
  type StatusAction,
  StatusView,
} from '@ui/components';
import {type PermissionName, useServices} from '@core/services';

const ARTWORK: Record<
  PermissionName,
  {icon: IconName; illustration: IllustrationName}
> = {
  camera: {icon: 'photo-camera', illustration: 'camera-with-flash'},
  microphone: {icon: 'mic-off', illustration: 'studio-microphone'},
};

interface PermissionExplanationProps {
  name: PermissionName;
  /** Set where there is no room for an illustration. */
  isInline?: boolean;
}

/** Says why a refused permission is needed, and links to the system settings. */
export function PermissionExplanation({
  name,
  isInline = false,
}: PermissionExplanationProps): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const {icon, illustration} = ARTWORK[name];
  const message = t(`permissions.message_${name}`);
  const action: StatusAction = {
    icon: 'settings',
    label: t('permissions.openSettings'),
    onPress: () => permissions.openSettings(),
  };
  return isInline ? (
    <Notice icon={icon} message={message} action={action} />
  ) : (
    <StatusView
      illustration={illustration}
      title={t(`permissions.title_${name}`)}
      message={message}
      action={action}
    />
  );
}
