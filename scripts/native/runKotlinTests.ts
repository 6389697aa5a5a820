import { basename, delimiter } from "node:path";

import { checkCommand } from "./checkCommand";
import { listFiles } from "./listFiles";

const CORE_DIRECTORY = "android/app/src/main/java/app/wakeline/core";
const TEST_DIRECTORY = "android/app/src/test/java/app/wakeline/core";

// The Gradle build uses Kotlin 2.1, and Android 8 has no Java API newer than Java 8.
const COMPILER_OPTIONS = ["-language-version", "2.1", "-api-version", "2.1", "-Xjdk-release=1.8"];

/** Compiles the `core` package without Android, which proves that it needs none, and tests it. */
export function runKotlinTests(classDirectory: string): string[] {
  const libraryClasspath = process.env.JUNIT_CLASSPATH;
  if (!libraryClasspath) return ["JUNIT_CLASSPATH must list the JUnit 4, Hamcrest and Gson jars"];

  const compilerProblems = checkCommand("kotlinc", [
    ...COMPILER_OPTIONS,
    ...["-classpath", libraryClasspath, "-d", classDirectory],
    CORE_DIRECTORY,
    TEST_DIRECTORY,
  ]);
  if (compilerProblems.length > 0) return compilerProblems;

  const testClassNames = listFiles(TEST_DIRECTORY, "Test.kt").map(
    (path) => `app.wakeline.core.${basename(path, ".kt")}`,
  );
  return checkCommand("kotlin", [
    ...["-classpath", [classDirectory, libraryClasspath].join(delimiter)],
    "org.junit.runner.JUnitCore",
    ...testClassNames,
  ]);
}
