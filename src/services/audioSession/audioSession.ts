import { type AudioMode, setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";
import { AudioManager, type SessionOptions } from "react-native-audio-api";

import { createOperationQueue } from "../operationQueue";

/** `ticks` and `tones` play until they are stopped. `previews` are short sounds, such as a chord. */
export type PlaybackClient = "ticks" | "tones" | "previews";

type Client = PlaybackClient | "capture";

export interface PlaybackSession {
  /** Rejects when the system refuses the session, as iOS does during a call. */
  beginPlayback: (client: PlaybackClient) => Promise<void>;
  endPlayback: (client: PlaybackClient) => Promise<void>;
}

/** The only owner of the system's audio session, which is active while it has any client. */
export interface AudioSession extends PlaybackSession {
  beginCapture: () => Promise<void>;
  /** Until `endCapture`. iOS then switches to a connected headset, and plays at call quality. */
  allowBluetoothInput: () => Promise<void>;
  endCapture: () => Promise<void>;
}

/** In any other interruption mode expo-audio takes Android's audio focus away from the metronome. */
const EXPO_AUDIO_MODE: Partial<AudioMode> = {
  interruptionMode: "mixWithOthers",
  playsInSilentMode: true,
  shouldPlayInBackground: true,
};

interface SessionRequirements {
  isCapturing: boolean;
  isExclusive: boolean;
  isBluetoothInputAllowed: boolean;
}

function createSessionOptions({
  isCapturing,
  isExclusive,
  isBluetoothInputAllowed,
}: SessionRequirements): SessionOptions {
  const mixingOptions = isExclusive ? [] : (["mixWithOthers"] as const);
  if (!isCapturing)
    return { iosCategory: "playback", iosMode: "default", iosOptions: [...mixingOptions] };

  const bluetoothOption = isBluetoothInputAllowed ? "allowBluetoothHFP" : "allowBluetoothA2DP";
  return {
    iosCategory: "playAndRecord",
    // Measurement mode turns off iOS's gain control and high-pass filter, which distort low notes.
    iosMode: "measurement",
    iosOptions: ["defaultToSpeaker", bluetoothOption, ...mixingOptions],
    iosAllowHaptics: true,
  };
}

export function createAudioSession(): AudioSession {
  const clients = new Set<Client>();
  const enqueueOperation = createOperationQueue();
  let hasAudioFocus = false;
  let isBluetoothInputAllowed = false;
  let isExpoAudioModeSet = false;

  async function setExpoAudioModeOnce(): Promise<void> {
    if (isExpoAudioModeSet) return;
    await setAudioModeAsync(EXPO_AUDIO_MODE);
    isExpoAudioModeSet = true;
  }

  // On iOS the mode overwrites the category, so it precedes every client. On Android it turns on
  // the speakerphone, which can reroute a call, so it waits for the first client of expo-audio.
  if (Platform.OS === "ios") void enqueueOperation(setExpoAudioModeOnce);

  /** A mixable iOS session has no lock-screen controls, and Android reports calls only as focus loss. */
  function needsExclusiveSession(): boolean {
    return clients.has("ticks") || clients.has("tones");
  }

  async function configureSession(): Promise<void> {
    const isExclusive = needsExclusiveSession();
    if (isExclusive !== hasAudioFocus) AudioManager.observeAudioInterruptions(isExclusive);
    hasAudioFocus = isExclusive;

    const isActive = clients.size > 0;
    if (isActive)
      AudioManager.setAudioSessionOptions(
        createSessionOptions({
          isCapturing: clients.has("capture"),
          isExclusive,
          isBluetoothInputAllowed,
        }),
      );
    await AudioManager.setAudioSessionActivity(isActive);
  }

  async function addClient(client: Client): Promise<void> {
    if (client === "tones" || client === "previews") await setExpoAudioModeOnce();
    clients.add(client);
    try {
      await configureSession();
    } catch (error) {
      await removeClient(client);
      throw error;
    }
  }

  async function removeClient(client: Client): Promise<void> {
    if (clients.delete(client)) await configureSession();
  }

  async function allowBluetoothInput(): Promise<void> {
    isBluetoothInputAllowed = true;
    await configureSession();
  }

  async function endCapture(): Promise<void> {
    isBluetoothInputAllowed = false;
    await removeClient("capture");
  }

  return {
    beginCapture: () => enqueueOperation(() => addClient("capture")),
    allowBluetoothInput: () => enqueueOperation(allowBluetoothInput),
    endCapture: () => enqueueOperation(endCapture),
    beginPlayback: (client) => enqueueOperation(() => addClient(client)),
    endPlayback: (client) => enqueueOperation(() => removeClient(client)),
  };
}
