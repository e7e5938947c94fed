import type { PermissionRequester, PermissionStatus } from "@/services/permission";

export const PERMISSION_STATUSES: PermissionStatus[] = ["granted", "undetermined", "denied"];

export interface FakePermissionRequester extends PermissionRequester {
  permission: { status: PermissionStatus; promptAnswer: "granted" | "denied"; isFailing: boolean };
}

export function createFakePermissionRequester(status: PermissionStatus): FakePermissionRequester {
  const permission: FakePermissionRequester["permission"] = {
    status,
    promptAnswer: "granted",
    isFailing: false,
  };

  function throwIfFailing(): void {
    if (permission.isFailing)
      throw new Error("Permission operation failed: permission.isFailing is true");
  }

  return {
    permission,
    async getPermission() {
      throwIfFailing();
      return permission.status;
    },
    async requestPermission() {
      throwIfFailing();
      if (permission.status === "undetermined") permission.status = permission.promptAnswer;
      return permission.status;
    },
  };
}
