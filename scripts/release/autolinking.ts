import { execFileSync } from "node:child_process";

import { PROJECT_DIRECTORY } from "./outputs";

interface ClassReference {
  class?: string;
  classifier?: string;
}

/** Autolinking lists Swift classes in `modules`, and Kotlin classes per Gradle project. */
interface ExpoPackage {
  packageName: string;
  modules?: ClassReference[];
  projects?: { sourceDir: string; modules: ClassReference[] }[];
}

interface ReactNativePackage {
  platforms: { android: { sourceDir: string } };
}

function runAutolinking(command: string, platformName: string): string {
  return execFileSync(
    process.execPath,
    [require.resolve("expo/bin/autolinking"), command, "--platform", platformName, "--json"],
    { cwd: PROJECT_DIRECTORY, encoding: "utf8" },
  );
}

function listExpoPackages(platformName: "apple" | "android"): ExpoPackage[] {
  return JSON.parse(runAutolinking("resolve", platformName)).modules;
}

/** Returns the module classes that Expo's autolinking registers, by package name. */
export function listLinkedClasses(
  platformName: "apple" | "android",
): Map<string, (string | undefined)[]> {
  return new Map(
    listExpoPackages(platformName).map(({ packageName, modules = [], projects = [] }) => [
      packageName,
      [...modules, ...projects.flatMap((project) => project.modules)].map(
        (reference) => reference.class ?? reference.classifier,
      ),
    ]),
  );
}

/** Returns the absolute directory of each autolinked library and local module. */
export function listGradleProjects(): string[] {
  const reactNativePackages = Object.values<ReactNativePackage>(
    JSON.parse(runAutolinking("react-native-config", "android")).dependencies,
  );
  return [
    ...listExpoPackages("android").flatMap(({ projects = [] }) => projects),
    ...reactNativePackages.map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}
