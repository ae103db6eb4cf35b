import type {PermissionName, Permissions} from '@core/services';

const CONSTRAINTS: Record<PermissionName, MediaStreamConstraints> = {
  camera: {video: true},
  microphone: {audio: true},
};

export function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

/**
 * The browser's own permissions. `?camera=denied` and `?microphone=denied` refuse one until
 * `openSettings`, which acts as a user who allows it in the system settings and returns.
 */
export function createBrowserPermissions(query: URLSearchParams): Permissions {
  let hasOpenedSettings = false;
  const isDeniedByQuery = (name: PermissionName): boolean =>
    query.get(name) === 'denied' && !hasOpenedSettings;

  return {
    async checkPermission(name) {
      if (isDeniedByQuery(name)) {
        return 'denied';
      }
      const {state} = await navigator.permissions.query({name});
      return state === 'prompt' ? 'undetermined' : state;
    },

    async requestPermission(name) {
      if (isDeniedByQuery(name)) {
        return false;
      }
      try {
        stopStream(
          await navigator.mediaDevices.getUserMedia(CONSTRAINTS[name]),
        );
        return true;
      } catch (error) {
        // A missing device is not a refusal; it is reported when the device is used.
        return (error as DOMException).name !== 'NotAllowedError';
      }
    },

    async openSettings() {
      hasOpenedSettings = true;
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
