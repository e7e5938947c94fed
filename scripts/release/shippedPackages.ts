import { dependencies } from "../../package.json";
import { PLATFORMS, readBundledModulePaths } from "./outputs";

const PACKAGE_NAME_PATTERN = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)\//;

/** Returns the packages in the exported bundles, and the direct dependencies, which add native code. */
export function readShippedPackageNames(): Set<string> {
  const bundledNames = PLATFORMS.flatMap(readBundledModulePaths).flatMap(
    (modulePath) => PACKAGE_NAME_PATTERN.exec(modulePath)?.[1] ?? [],
  );
  return new Set([...Object.keys(dependencies), ...bundledNames]);
}
