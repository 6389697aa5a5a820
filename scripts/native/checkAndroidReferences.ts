const NAMESPACE = "app.wakeline";

/** For a nested class, checks its top-level class. */
function isDeclared(qualifiedName: string, kotlinSources: string[]): boolean {
  const [, packageName, name] = /^([a-z.]+)\.(\w+)/.exec(qualifiedName) ?? [];
  const packageLine = `package ${packageName}\n`;
  const declaration = new RegExp(
    `^(\\w+ )*(class|interface|object|fun|val) (<.*> )?(\\S+\\.)?${name}\\b`,
    "m",
  );
  return kotlinSources.some((source) => source.startsWith(packageLine) && declaration.test(source));
}

export function checkManifestComponents(manifest: string, kotlinSources: string[]): string[] {
  return [...manifest.matchAll(/android:name="(\.[\w.]+)"/g)]
    .map(([, relativeName]) => `${NAMESPACE}${relativeName}`)
    .filter((className) => !isDeclared(className, kotlinSources))
    .map((className) => `The manifest component ${className} has no source`);
}

/** Checks the imports of the app's own declarations. Gradle generates `R` and `specs`. */
export function checkImports(kotlinSources: string[]): string[] {
  const importedNames = kotlinSources.join("\n").match(/(?<=^import )app\.wakeline\.\S+/gm);
  return [...new Set(importedNames)]
    .filter((name) => name !== `${NAMESPACE}.R` && !name.startsWith(`${NAMESPACE}.specs.`))
    .filter((name) => !isDeclared(name, kotlinSources))
    .map((name) => `The import ${name} has no declaration`);
}

function listResourceNames(text: string, typeAndNamePattern: RegExp): string[] {
  return [...text.matchAll(typeAndNamePattern)].map(([, type, name]) => `${type}/${name}`);
}

/** `sources` are Kotlin and XML texts. `fileResourceNames` have the form `drawable/ic_launcher`. */
export function checkResources(sources: string[], fileResourceNames: string[]): string[] {
  const text = sources.join("\n");
  const definedNames = new Set([
    ...fileResourceNames,
    ...listResourceNames(text, /<(color|dimen|string|style) name="([\w.]+)"/g),
    ...listResourceNames(text, /@\+(id)\/(\w+)/g),
  ]);
  const usedNames = new Set([
    ...listResourceNames(text, /(?<![\w.])R\.(\w+)\.(\w+)/g),
    // AppCompat defines the names that start with abc_.
    ...listResourceNames(text, /[">]@(\w+)\/(?!abc_)([\w.]+)/g),
  ]);
  return [...usedNames]
    .filter((name) => !definedNames.has(name))
    .map((name) => `The Android resource ${name} is not defined`);
}

/** Kotlin looks sounds up by name, so even the Gradle build does not detect a missing one. */
export function checkSoundNames(kotlinSources: string[], soundNames: string[]): string[] {
  const usedNames = kotlinSources.join("\n").match(/(?<=SOUND_NAME = ")\w+/g) ?? [];
  return usedNames
    .filter((name) => !soundNames.includes(name))
    .map((name) => `The sound ${name} has no MP3 file`);
}
