import { Platform } from "react-native";

import { startBrowserPreview } from "./browser/startBrowserPreview";
import { startOnPhone } from "./startOnPhone";

if (Platform.OS === "web") startBrowserPreview();
else startOnPhone();
