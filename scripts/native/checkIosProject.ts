import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { join, resolve } from "node:path";

import { z } from "zod";

import { FONT_DIRECTORY, IOS_DIRECTORY, SOURCE_DIRECTORY } from "./iosPaths";
import { listFiles } from "./listFiles";

const PROJECT_PATH = join(IOS_DIRECTORY, "Wakeline.xcodeproj", "project.pbxproj");

/** `pod install` creates this directory. */
const PODS_DIRECTORY = join(IOS_DIRECTORY, "Pods");

const unquotedSchema = z.string().transform((value) => value.replace(/^"|"$/g, ""));
const idListSchema = z.array(z.object({ value: z.string() }).transform(({ value }) => value));

const objectSchema = z.object({
  isa: z.string(),
  path: unquotedSchema.default(""),
  sourceTree: unquotedSchema.optional(),
  children: idListSchema.default([]),
  files: idListSchema.default([]),
  fileRef: z.string().default(""),
  mainGroup: z.string().default(""),
});

// The parser stores each object's comment as a string beside it.
const sectionsSchema = z.record(z.string(), z.record(z.string(), objectSchema.or(z.string())));

type ProjectObject = z.infer<typeof objectSchema>;
type ProjectObjects = Map<string, ProjectObject>;

function readProjectObjects(): ProjectObjects {
  // The package has no type declarations.
  const require = createRequire(resolve("package.json"));
  const project = require("xcode").project(PROJECT_PATH).parseSync();

  const objects: ProjectObjects = new Map();
  for (const section of Object.values(sectionsSchema.parse(project.hash.project.objects))) {
    for (const [id, object] of Object.entries(section)) {
      if (typeof object !== "string") objects.set(id, object);
    }
  }
  return objects;
}

function findObjects(objects: ProjectObjects, isa: string): ProjectObject[] {
  return [...objects.values()].filter((object) => object.isa === isa);
}

/** Returns an id and a path for each file reference at or below the object `id`. */
function listReferences(
  objects: ProjectObjects,
  id: string,
  parentPath: string,
): [string, string][] {
  const object = objects.get(id);
  if (object?.sourceTree !== "<group>") return [];

  const path = join(parentPath, object.path);
  if (path === PODS_DIRECTORY) return [];
  if (object.isa === "PBXFileReference") return [[id, path]];
  return object.children.flatMap((childId) => listReferences(objects, childId, path));
}

export function checkIosProject(): string[] {
  const objects = readProjectObjects();
  const pathsById = new Map(
    findObjects(objects, "PBXProject").flatMap(({ mainGroup }) =>
      listReferences(objects, mainGroup, IOS_DIRECTORY),
    ),
  );

  function checkBuildPhase(isa: string, expectedPaths: string[]): string[] {
    const builtPaths = findObjects(objects, isa)
      .flatMap((phase) => phase.files)
      .map((buildFileId) => pathsById.get(objects.get(buildFileId)?.fileRef ?? ""));
    return expectedPaths
      .filter((path) => !builtPaths.includes(path))
      .map((path) => `${path} is not in the ${isa} of ${PROJECT_PATH}`);
  }

  return [
    ...[...pathsById.values()]
      .filter((path) => !existsSync(path))
      .map((path) => `${PROJECT_PATH} refers to ${path}, which does not exist`),
    ...checkBuildPhase(
      "PBXSourcesBuildPhase",
      [".swift", ".m", ".mm"].flatMap((suffix) => listFiles(SOURCE_DIRECTORY, suffix)),
    ),
    ...checkBuildPhase("PBXResourcesBuildPhase", [
      ...[".storyboard", ".xcprivacy", ".xcstrings"].flatMap((suffix) =>
        listFiles(SOURCE_DIRECTORY, suffix),
      ),
      ...listFiles(FONT_DIRECTORY, ".ttf"),
      ...listFiles(join("assets", "ios-alarm-sounds"), ".caf"),
      join(SOURCE_DIRECTORY, "Images.xcassets"),
      join("assets", "sounds"),
    ]),
  ];
}
