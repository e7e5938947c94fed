import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { basename, dirname, join } from "node:path";
import { describe, it } from "node:test";

import { AndroidConfig } from "expo/config-plugins";

import { DARK_PALETTE, LIGHT_PALETTE } from "../../src/themes/palettes";
import { listLinkedClasses } from "./autolinking";
import { findSyntaxErrors, listSourceFiles, NATIVE_PLATFORMS } from "./localModules";
import {
  PROJECT_DIRECTORY,
  readEntitlements,
  readInfoPlist,
  readMainManifest,
  readPlist,
  readProjectFile,
} from "./outputs";

const [APPLE, ANDROID] = NATIVE_PLATFORMS;
const SOURCE_SET_DIRECTORY = "modules/truepeg-widget/android/src/main";

function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1).join("/"));
}

function readResource(path: string): string {
  return readProjectFile(join(SOURCE_SET_DIRECTORY, "res", path));
}

describe("iOS widget", () => {
  const widgetSource = readProjectFile("ios/ExpoWidgetsTarget/TunerWidget.swift");

  it("has an extension target", () => {
    const project = readProjectFile("ios/Truepeg.xcodeproj/project.pbxproj");
    assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.truepeg\.widget/);
  });

  it("has the app's entitlements, which name the shared app group", () => {
    const path = "ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements";
    assert.deepEqual(readPlist(path), readEntitlements());
  });

  it("builds the source that has the default view", () => {
    assert.equal(widgetSource, readProjectFile("plugins/widget/TunerWidget.swift"));
  });

  it("has no syntax error", () => {
    assert.deepEqual(findSyntaxErrors(APPLE, widgetSource), []);
  });

  it("declares no Live Activities", () => {
    assert.equal(readInfoPlist().NSSupportsLiveActivities, undefined);
  });
});

describe("Android widget", () => {
  const manifestPath = join(SOURCE_SET_DIRECTORY, "AndroidManifest.xml");
  const kotlinSource = listSourceFiles("truepeg-widget", ANDROID).map(readProjectFile).join("\n");
  const resourcePaths = readdirSync(join(PROJECT_DIRECTORY, SOURCE_SET_DIRECTORY, "res"), {
    recursive: true,
    encoding: "utf8",
  }).filter((path) => path.endsWith(".xml"));

  it("links the local module instead of expo-widgets", () => {
    const packageNames = [...listLinkedClasses("android").keys()];
    assert.deepEqual(
      packageNames.filter((name) => name.includes("widget")),
      ["truepeg-widget"],
    );
  });

  it("declares a receiver for each provider class", async () => {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(PROJECT_DIRECTORY, manifestPath),
    );
    assert.deepEqual(
      manifest.application?.[0].receiver?.map((receiver) => receiver.$["android:name"]),
      findCaptures(kotlinSource, /class (\w+) : WidgetProvider/g).map(
        (name) => `app.truepeg.widget.${name}`,
      ),
    );
  });

  it("opens a scheme that the app handles", async () => {
    assert.ok(AndroidConfig.Scheme.hasScheme("truepeg", await readMainManifest()));
  });

  it("defines every resource that it refers to", () => {
    const xml = [readProjectFile(manifestPath), ...resourcePaths.map(readResource)].join("\n");
    const definitions = new Set([
      ...resourcePaths.map((path) => `${dirname(path)}/${basename(path, ".xml")}`),
      ...findCaptures(xml, /<(color|string|style) name="([\w.]+)"/g),
      ...findCaptures(xml, /@\+(id)\/(\w+)/g),
    ]);
    const references = [
      ...findCaptures(xml, /@(\w+)\/([\w.]+)/g),
      ...findCaptures(kotlinSource, /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
    ];
    assert.deepEqual(
      references.filter((reference) => !definitions.has(reference)),
      [],
    );
  });

  it("has every text in Turkish", () => {
    const pattern = /<string name="(\w+)">/g;
    assert.deepEqual(
      findCaptures(readResource("values-tr/strings.xml"), pattern),
      findCaptures(readResource("values/strings.xml"), pattern),
    );
  });

  for (const [directory, palette] of Object.entries({
    values: LIGHT_PALETTE,
    "values-night": DARK_PALETTE,
  })) {
    it(`has the colours of the ${palette.colorScheme} palette`, () => {
      const paletteColors = Object.entries(palette).map((entry) => entry.join("/"));
      const colors = findCaptures(
        readResource(`${directory}/colors.xml`),
        /truepeg_widget_(\w+)">(#\w+)/g,
      );
      assert.deepEqual(
        colors.filter((color) => !paletteColors.includes(color)),
        [],
      );
    });
  }
});
