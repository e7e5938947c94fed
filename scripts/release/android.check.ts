import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { AndroidConfig } from "expo/config-plugins";

import { expo } from "../../package.json";
import { readReleaseManifests, readReleasePermissions } from "./mergedManifest";
import { readMainManifest, readProjectFile } from "./outputs";

/** docs/building.md names the feature that uses each. */
const EXPECTED_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.CAMERA",
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK",
  "android.permission.MODIFY_AUDIO_SETTINGS",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.RECORD_AUDIO",
  "android.permission.VIBRATE",
  "android.permission.WAKE_LOCK",
  "app.truepeg.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION",
  "com.android.vending.BILLING",
];

describe("Android project", () => {
  it("requests exactly the expected permissions in a release", async () => {
    assert.deepEqual(await readReleasePermissions(), EXPECTED_PERMISSIONS);
  });

  it("keeps INTERNET in the development build", () => {
    assert.match(
      readProjectFile("android/app/src/main/AndroidManifest.xml"),
      /<uses-permission android:name="android.permission.INTERNET"\/>/,
    );
  });

  it("installs on a device without a camera", async () => {
    const features = (await readReleaseManifests())
      .flatMap(({ manifest }) => manifest["uses-feature"] ?? [])
      .map(({ $ }) => [$["android:name"], $["android:required"]]);
    assert.deepEqual(features, [
      ["android.hardware.camera", "false"],
      ["android.hardware.camera.autofocus", "false"],
    ]);
  });

  it("has one foreground service, for media playback", async () => {
    const serviceTypes = (await readReleaseManifests())
      .flatMap(({ manifest }) => manifest.application?.[0].service ?? [])
      .flatMap(({ $ }) => $["android:foregroundServiceType"] ?? []);
    assert.deepEqual(serviceTypes, ["mediaPlayback"]);
  });

  it("does not recreate the activity when a pedal connects", async () => {
    const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(await readMainManifest());
    for (const change of ["keyboard", "keyboardHidden", "navigation"]) {
      assert.ok($["android:configChanges"]?.split("|").includes(change), change);
    }
  });

  it("keeps its orientation locks on a tablet", () => {
    assert.match(
      readProjectFile("android/app/src/main/AndroidManifest.xml"),
      /ALLOW_RESTRICTED_RESIZABILITY" android:value="true"/,
    );
  });

  it("omits ML Kit, which the prebuilt expo-camera always depends on", () => {
    const gradleProperties = readProjectFile("android/gradle.properties");
    assert.match(gradleProperties, /^expo.camera.barcode-scanner-enabled=false$/m);
    assert.ok(expo.autolinking.android.buildFromSource.includes("expo-camera"));
  });

  it("includes stored data in the device backup", async () => {
    const { manifest } = await readMainManifest();
    assert.equal(manifest.application?.[0].$["android:allowBackup"], "true");
  });

  it("downloads no codec binaries for react-native-audio-api", () => {
    const gradleProperties = readProjectFile("android/gradle.properties");
    assert.match(gradleProperties, /^disableAudioapiFFmpeg=true$/m);
    assert.match(gradleProperties, /^disableAudioapiStaticExternalLibs=true$/m);
  });
});
