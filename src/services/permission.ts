export type PermissionStatus = "undetermined" | "granted" | "denied";

/** The part of a service whose hardware needs the player's consent. */
export interface PermissionRequester {
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the system's prompt, unless the player has already answered it permanently. */
  requestPermission: () => Promise<PermissionStatus>;
}
