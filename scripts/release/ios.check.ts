import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { IOSConfig } from "expo/config-plugins";

import {
  PROJECT_DIRECTORY,
  readEntitlements,
  readInfoPlist,
  readPlist,
  readProjectFile,
} from "./outputs";

/** A build phase of expo-dev-launcher deletes this key from release builds. */
const DEVELOPMENT_ONLY_KEY = "NSLocalNetworkUsageDescription";

/** docs/building.md explains each reason code. */
const EXPECTED_API_REASONS = {
  FileTimestamp: ["C617.1"],
  SystemBootTime: ["35F9.1"],
  UserDefaults: ["CA92.1", "1C8F.1"],
};

function listResourceNames(targetName: string): string[] {
  const project = IOSConfig.XcodeUtils.getPbxproj(PROJECT_DIRECTORY);
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  const phasesById = project.hash.project.objects.PBXResourcesBuildPhase;
  return target.buildPhases
    .flatMap((phase: { value: string }) => phasesById[phase.value]?.files ?? [])
    .map((file: { comment: string }) => file.comment);
}

function readLocalizedStrings(language: string): string {
  return readProjectFile(`ios/Truepeg/Supporting/${language}.lproj/InfoPlist.strings`);
}

describe("iOS project", () => {
  const infoPlist = readInfoPlist();
  const permissionKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith("UsageDescription") && key !== DEVELOPMENT_ONLY_KEY,
  );

  it("has exactly the expected permission texts", () => {
    assert.deepEqual(permissionKeys, [
      "NSCameraUsageDescription",
      "NSMicrophoneUsageDescription",
      "NSMotionUsageDescription",
    ]);
  });

  it("deletes the local network text from a release", () => {
    const project = readProjectFile("ios/Truepeg.xcodeproj/project.pbxproj");
    assert.ok(project.includes(`Delete :${DEVELOPMENT_ONLY_KEY}`));
  });

  it("has only the audio background mode", () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ["audio"]);
  });

  it("has only the app group entitlement, and none for push", () => {
    assert.deepEqual(readEntitlements(), {
      "com.apple.security.application-groups": ["group.app.truepeg"],
    });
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
});

describe("iOS privacy manifest", () => {
  const { NSPrivacyAccessedAPITypes, ...dataUse } = readPlist("ios/Truepeg/PrivacyInfo.xcprivacy");

  it("declares no tracking and no collected data", () => {
    assert.deepEqual(dataUse, {
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  it("has exactly the expected API reasons", () => {
    const expected = Object.entries(EXPECTED_API_REASONS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    }));
    assert.deepEqual(NSPrivacyAccessedAPITypes, expected);
  });

  for (const targetName of ["Truepeg", "ExpoWidgetsTarget"]) {
    it(`is copied into ${targetName} once`, () => {
      const resourceNames = listResourceNames(targetName);
      assert.equal(resourceNames.filter((name) => name.includes(".xcprivacy")).length, 1);
    });
  }
});
