import assert from "node:assert/strict";
import { describe, it } from "node:test";

import {
  readAndroidManifest,
  readAndroidPermissions,
  readInfoPlist,
  readProjectFile,
} from "./outputs";

describe("Android project", () => {
  it("requests the microphone", async () => {
    const { requested } = await readAndroidPermissions("main");
    assert.ok(requested.includes("android.permission.RECORD_AUDIO"));
  });

  it("requests the camera exactly when iOS has a camera permission text", async () => {
    const { requested } = await readAndroidPermissions("main");
    assert.equal(
      requested.includes("android.permission.CAMERA"),
      "NSCameraUsageDescription" in readInfoPlist(),
    );
  });

  it("keeps INTERNET in the development build", async () => {
    const { requested } = await readAndroidPermissions("main");
    assert.ok(requested.includes("android.permission.INTERNET"));
  });

  it("removes INTERNET from the release build", async () => {
    const { removed } = await readAndroidPermissions("release");
    assert.ok(removed.includes("android.permission.INTERNET"));
  });

  it("removes the storage, overlay and activity permissions", async () => {
    const { removed } = await readAndroidPermissions("main");
    for (const name of [
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "ACTIVITY_RECOGNITION",
    ]) {
      assert.ok(removed.includes(`android.permission.${name}`), name);
    }
  });

  it("includes stored data in the device backup", async () => {
    const { manifest } = await readAndroidManifest("main");
    assert.equal(manifest.application?.[0].$["android:allowBackup"], "true");
  });

  it("downloads no codec binaries for react-native-audio-api", () => {
    const gradleProperties = readProjectFile("android/gradle.properties");
    assert.match(gradleProperties, /^disableAudioapiFFmpeg=true$/m);
    assert.match(gradleProperties, /^disableAudioapiStaticExternalLibs=true$/m);
  });
});
