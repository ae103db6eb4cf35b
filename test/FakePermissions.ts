import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@core/services';

/** Everything is granted until a test changes `statuses`. A prompt stays open until `answerPrompt`. */
export class FakePermissions implements Permissions {
  statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    microphone: 'granted',
  };
  answerPrompt: ((status: PermissionStatus) => void) | undefined;
  openSettings = jest.fn(async () => {});

  async checkPermission(name: PermissionName) {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName) {
    if (this.statuses[name] === 'undetermined') {
      this.statuses[name] = await new Promise(resolve => {
        this.answerPrompt = resolve;
      });
    }
    return this.statuses[name] === 'granted';
  }
}
