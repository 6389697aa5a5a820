import { readdirSync } from "node:fs";
import { basename, dirname } from "node:path";

import type { LocaleTag } from "@wakeline/common/locales/locales";

import type { Speller } from "./Speller";

interface N2wordsModule {
  toCardinal: (value: number) => string;
}

const MODULE_NAMES = readdirSync(dirname(require.resolve("n2words/en-US")))
  .filter((fileName) => fileName.endsWith(".js"))
  .map((fileName) => basename(fileName, ".js"))
  .sort();

async function loadSpeller(moduleName: string): Promise<Speller> {
  const { toCardinal }: N2wordsModule = await import(`n2words/${moduleName}`);
  return (value) => [toCardinal(value)];
}

/** Returns one speller for each region and script that n2words has for `tag`. */
export function loadN2wordsSpellers(tag: LocaleTag): Promise<Speller[]> {
  return Promise.all(MODULE_NAMES.filter((name) => name.startsWith(`${tag}-`)).map(loadSpeller));
}
