import { readFileSync } from "node:fs";
import { basename, dirname, join, parse } from "node:path";

import { checkTurboModule } from "./checkAndroidModules";
import {
  checkImports,
  checkManifestComponents,
  checkResources,
  checkSoundNames,
} from "./checkAndroidReferences";
import { listFiles } from "./listFiles";

const MAIN_DIRECTORY = "android/app/src/main";
const SOUND_DIRECTORY = "assets/sounds";

function readFiles(directory: string, suffix: string): string[] {
  return listFiles(directory, suffix).map((path) => readFileSync(path, "utf8"));
}

/** Returns `mipmap/ic_launcher` for `res/mipmap-hdpi/ic_launcher.png`. */
function getResourceName(path: string): string {
  return `${basename(dirname(path)).replace(/-.*/, "")}/${parse(path).name}`;
}

/** Returns a problem for each name that the Android project uses and does not define. */
export function checkAndroid(codegenDirectory: string): string[] {
  const kotlinSources = readFiles(MAIN_DIRECTORY, ".kt");
  const xmlSources = readFiles(MAIN_DIRECTORY, ".xml");
  const manifest = readFileSync(join(MAIN_DIRECTORY, "AndroidManifest.xml"), "utf8");
  const resourceNames = listFiles(join(MAIN_DIRECTORY, "res")).map(getResourceName);
  const soundNames = listFiles(SOUND_DIRECTORY, ".mp3").map((path) => parse(path).name);
  const specSources = readFiles(codegenDirectory, "Spec.java").filter((source) =>
    source.includes("class NativeWakeline"),
  );
  if (specSources.length === 0) return [`Codegen wrote no Android spec to ${codegenDirectory}`];

  return [
    ...specSources.flatMap((specSource) => checkTurboModule(specSource, kotlinSources)),
    ...checkManifestComponents(manifest, kotlinSources),
    ...checkImports(kotlinSources),
    ...checkResources([...kotlinSources, ...xmlSources], resourceNames),
    ...checkSoundNames(kotlinSources, soundNames),
  ];
}
