// Checks the native projects as far as is possible without the Android SDK or Xcode.
// Needs kotlinc, kotlin and ktlint on PATH, and the JUnit 4, Hamcrest and Gson jars in JUNIT_CLASSPATH.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { checkAndroid } from "./native/checkAndroid";
import { checkCommand } from "./native/checkCommand";
import { checkIos } from "./native/checkIos";
import { runKotlinTests } from "./native/runKotlinTests";

function checkProjects(codegenDirectory: string): string[] {
  const problems = checkCommand("react-native", ["codegen", "--outputPath", codegenDirectory]);
  if (problems.length > 0) return problems;
  return [...checkAndroid(codegenDirectory), ...checkIos(codegenDirectory)];
}

const outputDirectory = mkdtempSync(join(tmpdir(), "wakeline-native-"));

const checks: Record<string, () => string[]> = {
  "Codegen and project files": () => checkProjects(join(outputDirectory, "codegen")),
  ktlint: () => checkCommand("ktlint", ["--relative", "android/app/src/**/*.kt"]),
  JUnit: () => runKotlinTests(join(outputDirectory, "classes")),
};

try {
  for (const [name, runCheck] of Object.entries(checks)) {
    const problems = runCheck();
    console.log(`${name}: ${problems.length === 0 ? "passed" : "failed"}`);
    problems.forEach((problem) => console.error(problem));
    if (problems.length > 0) process.exitCode = 1;
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
