import { AudioManager, type SessionOptions } from "react-native-audio-api";

/** Measurement mode turns off iOS's gain control and high-pass filter, which distort low notes. */
const CAPTURE_OPTIONS: SessionOptions = {
  iosCategory: "playAndRecord",
  iosMode: "measurement",
  iosOptions: ["defaultToSpeaker", "allowBluetoothA2DP", "mixWithOthers"],
  iosAllowHaptics: true,
};

/** The only owner of the system's audio session. */
export interface AudioSession {
  beginCapture: () => Promise<void>;
  endCapture: () => Promise<void>;
}

export function createAudioSession(): AudioSession {
  return {
    beginCapture() {
      AudioManager.setAudioSessionOptions(CAPTURE_OPTIONS);
      return AudioManager.setAudioSessionActivity(true);
    },
    endCapture: () => AudioManager.setAudioSessionActivity(false),
  };
}
