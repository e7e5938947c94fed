/** A wireless system's plug-in receiver is a `cable` or `usb` input. */
export type InputKind = "phoneMic" | "cable" | "usb" | "bluetooth";

export interface InputDevice {
  id: string;
  kind: InputKind;
  /** The product's name, or null when the system reports none. */
  name: string | null;
}

export const PHONE_MIC: InputDevice = { id: "phoneMic", kind: "phoneMic", name: null };

export function isWiredInput({ kind }: InputDevice): boolean {
  return kind === "cable" || kind === "usb";
}
