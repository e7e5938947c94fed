import { Platform } from "react-native";
import { AudioManager } from "react-native-audio-api";

import type { AudioSession } from "../audioSession/audioSession";
import { startAndroidCapture } from "./androidCapture";
import type { AudioInputService } from "./AudioInputService";
import { startWithCleanup } from "./capture";
import { startIosCapture } from "./iosCapture";
import { createLibraryRecorder } from "./libraryRecorder";

const PERMISSION_STATUSES = {
  Undetermined: "undetermined",
  Granted: "granted",
  Denied: "denied",
} as const;

export function createDeviceAudioInputService(audioSession: AudioSession): AudioInputService {
  const recorder = createLibraryRecorder();

  return {
    getPermission: async () => PERMISSION_STATUSES[await AudioManager.checkRecordingPermissions()],
    requestPermission: async () =>
      PERMISSION_STATUSES[await AudioManager.requestRecordingPermissions()],

    async startCapture(callbacks) {
      await audioSession.beginCapture();
      return startWithCleanup(
        () =>
          Platform.OS === "ios"
            ? startIosCapture(callbacks, recorder, audioSession)
            : startAndroidCapture(callbacks, recorder),
        audioSession.endCapture,
      );
    },
  };
}
