import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import plist from "@expo/plist";
import { AndroidConfig, type AndroidManifest } from "expo/config-plugins";

export const PLATFORMS = ["ios", "android"] as const;

export const PROJECT_DIRECTORY = join(__dirname, "../..");

/** Reads a text file, generated or not, by its path from the project root. */
export function readProjectFile(relativePath: string): string {
  return readFileSync(join(PROJECT_DIRECTORY, relativePath), "utf8");
}

export function readInfoPlist(): Record<string, unknown> {
  return plist.parse(readProjectFile("ios/Truepeg/Info.plist"));
}

export function readEntitlements(): Record<string, unknown> {
  return plist.parse(readProjectFile("ios/Truepeg/Truepeg.entitlements"));
}

export function readAndroidManifest(sourceSet: "main" | "release"): Promise<AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    join(PROJECT_DIRECTORY, "android/app/src", sourceSet, "AndroidManifest.xml"),
  );
}

/** Returns the permissions that one manifest requests, and those that it removes from the merge. */
export async function readAndroidPermissions(
  sourceSet: "main" | "release",
): Promise<{ requested: string[]; removed: string[] }> {
  const { manifest } = await readAndroidManifest(sourceSet);
  const requested: string[] = [];
  const removed: string[] = [];
  for (const { $: attributes } of manifest["uses-permission"] ?? []) {
    const names = attributes["tools:node"] === "remove" ? removed : requested;
    names.push(attributes["android:name"]);
  }
  return { requested, removed };
}

/** Returns the path of every module in the exported bundle, such as `/src/App.tsx`. */
export function readBundledModulePaths(platform: (typeof PLATFORMS)[number]): string[] {
  const bundleDirectory = `dist/_expo/static/js/${platform}`;
  return readdirSync(join(PROJECT_DIRECTORY, bundleDirectory))
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readProjectFile(join(bundleDirectory, fileName))).sources);
}
