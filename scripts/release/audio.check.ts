import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { readAndroidManifest, readAndroidPermissions, readInfoPlist } from "./outputs";

describe("background playback", () => {
  it("declares the audio background mode on iOS", () => {
    assert.deepEqual(readInfoPlist().UIBackgroundModes, ["audio"]);
  });

  it("requests the foreground service permissions for playback, and not for the microphone", async () => {
    const { requested } = await readAndroidPermissions("main");
    assert.deepEqual(
      new Set(requested.filter((name) => name.includes("FOREGROUND_SERVICE"))),
      new Set([
        "android.permission.FOREGROUND_SERVICE",
        "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      ]),
    );
  });

  it("declares react-native-audio-api's media playback service", async () => {
    const { manifest } = await readAndroidManifest("main");
    const service = manifest.application?.[0].service?.find(({ $ }) =>
      $["android:name"].startsWith("com.swmansion.audioapi"),
    );
    assert.equal(service?.$["android:foregroundServiceType"], "mediaPlayback");
  });
});
