import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { AndroidConfig, type AndroidManifest } from "expo/config-plugins";

import { listGradleProjects } from "./autolinking";
import { MAVEN_GROUPS_WITHOUT_PERMISSIONS, PERMISSIONS_BY_MAVEN_GROUP } from "./mavenPermissions";
import { PROJECT_DIRECTORY } from "./outputs";

const RELEASE_SOURCE_SETS = ["main", "release"];

/** Captures the group of a line such as `implementation "group:artifact:version"`. */
const MAVEN_GROUP_PATTERN = /^\s*(?:api|implementation|releaseImplementation)[ (]+["']([\w.-]+):/gm;

const gradleProjects = [join(PROJECT_DIRECTORY, "android/app"), ...listGradleProjects()];

function getMavenPermissions(group: string): string[] {
  if (MAVEN_GROUPS_WITHOUT_PERMISSIONS.has(group)) return [];
  const permissions = PERMISSIONS_BY_MAVEN_GROUP[group];
  if (permissions === undefined) throw new Error(`mavenPermissions.ts has no group "${group}"`);
  return permissions;
}

function readMavenGroups(gradleProject: string): string[] {
  const buildScript = readFileSync(join(gradleProject, "build.gradle"), "utf8");
  return [...buildScript.matchAll(MAVEN_GROUP_PATTERN)].map((match) => match[1]);
}

/** Expo's reader rejects an empty `<manifest />`. */
function hasDeclarations(manifestPath: string): boolean {
  return existsSync(manifestPath) && readFileSync(manifestPath, "utf8").includes("android:name");
}

/** Returns the release manifests of the app, and of each autolinked library and local module. */
export function readReleaseManifests(): Promise<AndroidManifest[]> {
  const paths = gradleProjects.flatMap((directory) =>
    RELEASE_SOURCE_SETS.map((sourceSet) =>
      join(directory, "src", sourceSet, "AndroidManifest.xml"),
    ),
  );
  return Promise.all(
    paths.filter(hasDeclarations).map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
}

/** Merges as Gradle does: every requested permission, minus those with `tools:node="remove"`. */
export async function readReleasePermissions(): Promise<string[]> {
  const elements = (await readReleaseManifests()).flatMap(({ manifest }) => [
    ...(manifest["uses-permission"] ?? []),
    ...(manifest["uses-permission-sdk-23"] ?? []),
  ]);
  const names = new Set([
    ...elements.map(({ $ }) => $["android:name"]),
    ...gradleProjects.flatMap(readMavenGroups).flatMap(getMavenPermissions),
  ]);
  for (const { $ } of elements) {
    if ($["tools:node"] === "remove") names.delete($["android:name"]);
  }
  return [...names].sort();
}
