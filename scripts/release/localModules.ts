import { readdirSync } from "node:fs";
import { join } from "node:path";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

import { PROJECT_DIRECTORY } from "./outputs";

registerDynamicLanguage({ kotlin, swift });

interface NativePlatform {
  name: "apple" | "android";
  language: "swift" | "kotlin";
  fileExtension: string;
  /** Returns the subclasses of `Module` in `source`, named as autolinking names them. */
  findModuleClasses: (source: string) => string[];
}

function findClassNames(source: string): string[] {
  return [...source.matchAll(/class (\w+)\s*:\s*Module\b/g)].map((match) => match[1]);
}

function findQualifiedClassNames(source: string): string[] {
  const packageName = /^package (\S+)/m.exec(source)?.[1];
  return findClassNames(source).map((className) => `${packageName}.${className}`);
}

export const NATIVE_PLATFORMS: NativePlatform[] = [
  { name: "apple", language: "swift", fileExtension: ".swift", findModuleClasses: findClassNames },
  {
    name: "android",
    language: "kotlin",
    fileExtension: ".kt",
    findModuleClasses: findQualifiedClassNames,
  },
];

export function listLocalModules(): string[] {
  return readdirSync(join(PROJECT_DIRECTORY, "modules"), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

/** Returns paths from the project root. */
export function listSourceFiles(moduleName: string, platform: NativePlatform): string[] {
  const moduleDirectory = join("modules", moduleName);
  return readdirSync(join(PROJECT_DIRECTORY, moduleDirectory), {
    recursive: true,
    encoding: "utf8",
  })
    .filter((path) => path.endsWith(platform.fileExtension))
    .map((path) => join(moduleDirectory, path));
}

/** The parser marks unexpected text as `ERROR`, and inserts a missing token as an empty leaf. */
function findInvalidNodes(node: SgNode): SgNode[] {
  if (node.kind() === "ERROR" || (node.isLeaf() && node.text() === "")) return [node];
  return node.children().flatMap(findInvalidNodes);
}

export function findSyntaxErrors(platform: NativePlatform, source: string): string[] {
  return findInvalidNodes(parse(platform.language, source).root()).map(
    (node) => `line ${node.range().start.line + 1}: ${node.kind()} ${node.text().split("\n")[0]}`,
  );
}
