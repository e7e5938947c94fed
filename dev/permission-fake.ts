import type { PermissionRequester, PermissionStatus } from "@/services/permission";

export const PERMISSION_STATUSES: PermissionStatus[] = ["granted", "undetermined", "denied"];

export interface FakePermissionRequester extends PermissionRequester {
  permission: { status: PermissionStatus; promptAnswer: "granted" | "denied" };
}

export function createFakePermissionRequester(status: PermissionStatus): FakePermissionRequester {
  const permission: FakePermissionRequester["permission"] = { status, promptAnswer: "granted" };

  return {
    permission,
    getPermission: async () => permission.status,
    async requestPermission() {
      if (permission.status === "undetermined") permission.status = permission.promptAnswer;
      return permission.status;
    },
  };
}
