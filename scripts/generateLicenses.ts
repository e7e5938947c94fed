import { readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import { promisify } from "node:util";

import { init as scanPackages, type ModuleInfo } from "license-checker-rseidelsohn";

import { readShippedPackageNames } from "./release/shippedPackages";

const PROJECT_DIRECTORY = join(__dirname, "..");
const OUTPUT_PATH = join(PROJECT_DIRECTORY, "src/data/licenses/packages.json");

/** MIT packages that publish no license file. Each holder is from its repository or package.json. */
const COPYRIGHT_NOTICES: Partial<Record<string, string>> = {
  "@react-native-community/slider": "Copyright (c) 2019 callstack",
  "expo-key-event": "Copyright (c) Thilo Reiner",
  "fast-base64-decode": "Copyright (c) Linus Unnebäck",
  "fft.js": "Copyright Fedor Indutny, 2017.",
  "react-native-audio-api": "Copyright (c) Software Mansion",
};

/** The scanner reports the README of a package that has no license file. */
function hasLicenseFile({ licenseFile }: ModuleInfo): boolean {
  return licenseFile !== undefined && !/^readme/i.test(basename(licenseFile));
}

/** A package of a monorepo often omits the license file that a sibling package has. */
function findLicenseFile(info: ModuleInfo, installedPackages: ModuleInfo[]): string | undefined {
  const siblings = installedPackages.filter(
    ({ repository, licenses }) =>
      repository !== undefined && repository === info.repository && licenses === info.licenses,
  );
  return [info, ...siblings].find(hasLicenseFile)?.licenseFile;
}

function readParagraphs(filePath: string): string[] {
  return readFileSync(filePath, "utf8")
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim());
}

function createMitParagraphs(packageName: string): string[] {
  const notice = COPYRIGHT_NOTICES[packageName];
  if (notice === undefined)
    throw new Error(`Package "${packageName}" has no license file and no COPYRIGHT_NOTICES entry`);
  return [notice, ...readParagraphs(join(__dirname, "MIT.txt"))];
}

async function generateLicenses(): Promise<void> {
  const shippedNames = readShippedPackageNames();
  const installedPackages = Object.values(
    await promisify(scanPackages)({ start: PROJECT_DIRECTORY, customFormat: { name: "" } }),
  );
  const packagesByName = new Map(installedPackages.map((info) => [info.name, info]));

  const entries = [...shippedNames].sort().map((name) => {
    const info = packagesByName.get(name);
    if (info === undefined) throw new Error(`Package "${name}" is shipped but not installed`);
    const licenseFile = findLicenseFile(info, installedPackages);
    const texts = licenseFile ? readParagraphs(licenseFile) : createMitParagraphs(name);
    return { name, license: String(info.licenses), source: info.repository ?? "", texts };
  });

  // Most licenses differ only in their copyright line, so each distinct paragraph is stored once.
  const paragraphs = [...new Set(entries.flatMap((entry) => entry.texts))];
  const packages = entries.map(({ texts, ...entry }) => ({
    ...entry,
    paragraphIndexes: texts.map((text) => paragraphs.indexOf(text)),
  }));
  writeFileSync(OUTPUT_PATH, JSON.stringify({ packages, paragraphs }));
}

void generateLicenses();
