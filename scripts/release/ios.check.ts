import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { readEntitlements, readInfoPlist, readProjectFile } from "./outputs";

/** A build phase of expo-dev-launcher deletes this key from release builds. */
const DEVELOPMENT_ONLY_KEY = "NSLocalNetworkUsageDescription";

function readLocalizedStrings(language: string): string {
  return readProjectFile(`ios/Truepeg/Supporting/${language}.lproj/InfoPlist.strings`);
}

describe("iOS project", () => {
  const infoPlist = readInfoPlist();
  const permissionKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith("UsageDescription") && key !== DEVELOPMENT_ONLY_KEY,
  );

  it("has a microphone permission text", () => {
    assert.ok(permissionKeys.includes("NSMicrophoneUsageDescription"));
  });

  it("has the same permission texts in Info.plist and the English locale", () => {
    for (const key of permissionKeys) {
      assert.ok(readLocalizedStrings("en").includes(`${key} = "${infoPlist[key]}";`), key);
    }
  });

  it("has every permission text in Turkish", () => {
    for (const key of permissionKeys) {
      assert.ok(readLocalizedStrings("tr").includes(`${key} = `), key);
    }
  });

  it("adopts the scene life cycle", () => {
    assert.ok("UIApplicationSceneManifest" in infoPlist);
  });

  it("starts in portrait", () => {
    assert.equal(infoPlist.EXDefaultScreenOrientationMask, "UIInterfaceOrientationMaskPortrait");
  });

  it("includes stored data in the device backup", () => {
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  });

  it("has no push entitlement", () => {
    assert.equal(readEntitlements()["aps-environment"], undefined);
  });
});
