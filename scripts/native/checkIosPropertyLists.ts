import { readFileSync } from "node:fs";
import { basename, join } from "node:path";

import plist from "plist";
import { z } from "zod";

import { FONT_DIRECTORY, SOURCE_DIRECTORY } from "./iosPaths";
import { listFiles } from "./listFiles";

const INFO_PATH = join(SOURCE_DIRECTORY, "Info.plist");
const CATALOG_PATH = join(SOURCE_DIRECTORY, "InfoPlist.xcstrings");

const infoSchema = z.looseObject({ UIAppFonts: z.array(z.string()).default([]) });

const localizationSchema = z.object({ stringUnit: z.object({ value: z.string() }) });

const catalogSchema = z.object({
  strings: z.record(z.string(), z.object({ localizations: z.object({ en: localizationSchema }) })),
});

function readPropertyList(path: string): unknown {
  return plist.parse(readFileSync(path, "utf8"));
}

function checkSyntax(path: string): string[] {
  try {
    readPropertyList(path);
    return [];
  } catch (error) {
    return [`${path} does not parse: ${String(error)}`];
  }
}

function checkInfoValues(): string[] {
  const info = infoSchema.parse(readPropertyList(INFO_PATH));
  const catalog = catalogSchema.parse(JSON.parse(readFileSync(CATALOG_PATH, "utf8")));

  const fontProblems = listFiles(FONT_DIRECTORY, ".ttf")
    .filter((path) => !info.UIAppFonts.includes(basename(path)))
    .map((path) => `${path} is not in UIAppFonts of ${INFO_PATH}`);

  const descriptionProblems = Object.keys(info)
    .filter((key) => key.endsWith("UsageDescription"))
    .filter((key) => catalog.strings[key]?.localizations.en.stringUnit.value !== info[key])
    .map((key) => `${key} differs between ${INFO_PATH} and ${CATALOG_PATH}`);

  return [...fontProblems, ...descriptionProblems];
}

export function checkIosPropertyLists(): string[] {
  const syntaxProblems = [".plist", ".xcprivacy"]
    .flatMap((suffix) => listFiles(SOURCE_DIRECTORY, suffix))
    .flatMap(checkSyntax);
  return syntaxProblems.length > 0 ? syntaxProblems : checkInfoValues();
}
