// Writes the notices that the Credits screen shows: assets/licenses, then the app's libraries.
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";

const ASSET_NOTICE_DIRECTORY = "assets/licenses";
const OUTPUT_PATH = "src/features/settings/generated/notices.json";

/** React Native also depends on its build tools, which are not part of the app. */
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime)|@types\/|@react-native\/|babel-|metro-|hermes-|@wakeline\/)/;

interface Notice {
  name: string;
  license?: string;
  text: string;
}

function readManifest(directory: string): { license?: string; dependencies?: object } {
  return JSON.parse(readFileSync(join(directory, "package.json"), "utf8"));
}

/** Joins hard-wrapped lines, so that the text wraps at the width of a phone. */
function readUnwrappedText(path: string): string {
  const paragraphs = readFileSync(path, "utf8")
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, " ").trim()).join("\n\n");
}

function listLibraryNames(): string[] {
  const names = new Set<string>();
  const pendingDirectories = ["."];
  for (const directory of pendingDirectories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      const libraryDirectory = join("node_modules", name);
      if (names.has(name) || BUILD_TOOL_PATTERN.test(name) || !existsSync(libraryDirectory))
        continue;
      names.add(name);
      pendingDirectories.push(libraryDirectory);
    }
  }
  return [...names].sort();
}

function readLibraryNotice(name: string): Notice {
  const directory = join("node_modules", name);
  const { license = "" } = readManifest(directory);
  const licenseFile = readdirSync(directory).find((file) => /^licen[cs]e/i.test(file));
  return {
    name,
    license,
    text: licenseFile ? readUnwrappedText(join(directory, licenseFile)) : license,
  };
}

const assetNotices = readdirSync(ASSET_NOTICE_DIRECTORY).map((file): Notice => ({
  name: basename(file, ".txt"),
  text: readUnwrappedText(join(ASSET_NOTICE_DIRECTORY, file)),
}));
const notices = [...assetNotices, ...listLibraryNames().map(readLibraryNotice)];

writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 1)}\n`);
console.log(`Wrote ${notices.length} notices to ${OUTPUT_PATH}`);
