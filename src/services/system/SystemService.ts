import type { ColorSchemeName } from "react-native";

import type { Observable } from "@/lib/observable";

export type Orientation = "portrait" | "landscape" | "any";

export interface SystemService {
  isInForeground: Observable<boolean>;
  /** Opens the app's page in the system's settings. */
  openSettings: () => Promise<void>;
  lockOrientation: (orientation: Orientation) => Promise<void>;
  /** Sets the scheme of native dialogs, pickers and keyboards. "unspecified" follows the phone. */
  setColorScheme: (colorScheme: ColorSchemeName) => void;
  getAppVersion: () => string;
}
