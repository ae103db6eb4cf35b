export type PermissionName = 'camera' | 'microphone';

/** Android reports a refusal only to a request; a later check says `undetermined` again. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt unless the user has already decided. Resolves to true when granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
