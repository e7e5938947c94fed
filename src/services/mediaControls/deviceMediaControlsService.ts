import { Platform } from "react-native";
import { AudioManager, PlaybackNotificationManager } from "react-native-audio-api";

import { requireAndroidRoutingModule } from "../../../modules/audio-routing";
import { createOperationQueue } from "../operationQueue";
import type { MediaControlsService, NowPlayingInfo } from "./MediaControlsService";

/** Android 13 and later draw no Stop button, so Pause stops too. */
const ENABLED_CONTROLS = ["pause", "stop"] as const;

/** The library enables these on iOS by default. */
const DISABLED_CONTROLS = [
  "play",
  "nextTrack",
  "previousTrack",
  "skipForward",
  "skipBackward",
  "seekTo",
] as const;

const STOP_EVENTS = [
  "playbackNotificationPause",
  "playbackNotificationStop",
  "playbackNotificationDismissed",
] as const;

async function configureControls(): Promise<void> {
  for (const control of ENABLED_CONTROLS)
    await PlaybackNotificationManager.enableControl(control, true);
  if (Platform.OS !== "ios") return;
  for (const control of DISABLED_CONTROLS)
    await PlaybackNotificationManager.enableControl(control, false);
}

/** The library reports neither a route change nor, before Android 13, its notification's button. */
function subscribeToAndroidEvents(listener: () => void): { remove: () => void }[] {
  const audioRouting = requireAndroidRoutingModule();
  return [
    audioRouting.addListener("onBecomingNoisy", listener),
    audioRouting.addListener("onNotificationButton", listener),
  ];
}

export function createDeviceMediaControlsService(): MediaControlsService {
  const enqueueOperation = createOperationQueue();
  let areControlsConfigured = false;

  async function showNotification({ title, detail }: NowPlayingInfo): Promise<void> {
    await PlaybackNotificationManager.show({ title, artist: detail, state: "playing", speed: 1 });
    if (!areControlsConfigured) await configureControls();
    areControlsConfigured = true;
  }

  async function hideNotification(): Promise<void> {
    // Android resets the controls with the notification.
    areControlsConfigured = false;
    await PlaybackNotificationManager.hide();
  }

  return {
    setNowPlaying(info) {
      void enqueueOperation(() => (info ? showNotification(info) : hideNotification()));
    },

    subscribeToStopRequests(listener) {
      const subscriptions = [
        ...STOP_EVENTS.map((name) => PlaybackNotificationManager.addEventListener(name, listener)),
        AudioManager.addSystemEventListener("interruption", ({ type }) => {
          if (type === "began") listener();
        }),
        AudioManager.addSystemEventListener("routeChange", ({ reason }) => {
          if (reason === "OldDeviceUnavailable") listener();
        }),
        ...(Platform.OS === "android" ? subscribeToAndroidEvents(listener) : []),
      ];
      return () => subscriptions.forEach((subscription) => subscription?.remove());
    },
  };
}
