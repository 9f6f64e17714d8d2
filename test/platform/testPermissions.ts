import type { PermissionName, Permissions, PermissionStatus } from '../../src/platform/system';

/** Every permission starts granted. */
export interface TestPermissions extends Permissions {
  isGranted(name: PermissionName): boolean;
  setPermissionStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets the status after a prompt for a `requestable` permission. The default is `granted`. */
  setPromptResult(name: PermissionName, status: PermissionStatus): void;
  /** The prompts that the OS showed, oldest first. */
  prompts: PermissionName[];
  openSettingsCount: number;
}

export function createTestPermissions(): TestPermissions {
  const statuses = new Map<PermissionName, PermissionStatus>();
  const promptResults = new Map<PermissionName, PermissionStatus>();
  const getStatus = (name: PermissionName) => statuses.get(name) ?? 'granted';

  const permissions: TestPermissions = {
    getPermissionStatus: async name => getStatus(name),
    async requestPermission(name) {
      if (getStatus(name) === 'requestable') {
        permissions.prompts.push(name);
        statuses.set(name, promptResults.get(name) ?? 'granted');
      }
      return getStatus(name);
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
    isGranted: name => getStatus(name) === 'granted',
    setPermissionStatus: (name, status) => statuses.set(name, status),
    setPromptResult: (name, status) => promptResults.set(name, status),
    prompts: [],
    openSettingsCount: 0,
  };
  return permissions;
}
