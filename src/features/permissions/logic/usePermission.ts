import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {
  type PermissionName,
  type PermissionStatus,
  useServices,
} from '@core/services';

interface PermissionControl {
  /** `undefined` until the first check has finished. */
  status: PermissionStatus | undefined;
  /** Resolves to true when the permission is granted. */
  requestPermission(): Promise<boolean>;
}

/** Tracks a permission, and checks it again whenever the user returns to the app. */
export function usePermission(name: PermissionName): PermissionControl {
  const {permissions} = useServices();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const refreshStatus = async (): Promise<void> => {
      const checkedStatus = await permissions.checkPermission(name);
      // A check on Android never reports a refusal, so a known refusal stands.
      setStatus(previousStatus =>
        previousStatus === 'denied' && checkedStatus === 'undetermined'
          ? previousStatus
          : checkedStatus,
      );
    };
    refreshStatus();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshStatus();
      }
    });
    return () => subscription.remove();
  }, [permissions, name]);

  const requestPermission = useCallback(async () => {
    const isGranted = await permissions.requestPermission(name);
    setStatus(isGranted ? 'granted' : 'denied');
    return isGranted;
  }, [permissions, name]);

  return {status, requestPermission};
}
