import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

import plist from "@expo/plist";
import { AndroidConfig, type AndroidManifest } from "expo/config-plugins";

export const PLATFORMS = ["ios", "android"] as const;

type Platform = (typeof PLATFORMS)[number];

export const PROJECT_DIRECTORY = join(__dirname, "../..");

/** Reads a text file, generated or not, by its path from the project root. */
export function readProjectFile(relativePath: string): string {
  return readFileSync(join(PROJECT_DIRECTORY, relativePath), "utf8");
}

/** The clone gives each dictionary the prototype that `assert.deepEqual` expects of an object. */
export function readPlist(relativePath: string): Record<string, unknown> {
  return structuredClone(plist.parse(readProjectFile(relativePath)));
}

export function readInfoPlist(): Record<string, unknown> {
  return readPlist("ios/Truepeg/Info.plist");
}

export function readEntitlements(): Record<string, unknown> {
  return readPlist("ios/Truepeg/Truepeg.entitlements");
}

export function readMainManifest(): Promise<AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    join(PROJECT_DIRECTORY, "android/app/src/main/AndroidManifest.xml"),
  );
}

/** Returns the paths of the exported bundle and its source map, from the project root. */
function listBundleFiles(platform: Platform): string[] {
  const directory = `dist/_expo/static/js/${platform}`;
  return readdirSync(join(PROJECT_DIRECTORY, directory)).map((name) => join(directory, name));
}

/** Returns the path of every module in the exported bundle, such as `/src/App.tsx`. */
export function readBundledModulePaths(platform: Platform): string[] {
  return listBundleFiles(platform)
    .filter((path) => path.endsWith(".map"))
    .flatMap((path) => JSON.parse(readProjectFile(path)).sources);
}

export function readBundleByteCount(platform: Platform): number {
  return listBundleFiles(platform)
    .filter((path) => !path.endsWith(".map"))
    .reduce((byteCount, path) => byteCount + statSync(join(PROJECT_DIRECTORY, path)).size, 0);
}
