export type Permission = 'camera' | 'photos' | 'location';

export interface Permissions {
  /** Never prompts. */
  isGranted(permission: Permission): Promise<boolean>;
  /** Prompts if the phone still allows that. */
  request(permission: Permission): Promise<boolean>;
  openSettings(): Promise<void>;
}
