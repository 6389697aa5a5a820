// Builds both release bundles through hermesc and the server, and checks what they contain.
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, statSync } from "node:fs";
import { dirname, join, relative, resolve } from "node:path";

const OUTPUT_DIRECTORY = "dist";
const SERVER_SOURCE_MAP_PATH = "server/dist/main.mjs.map";
const HERMESC_PATH = join(
  "node_modules/hermes-compiler/hermesc",
  process.platform === "darwin" ? "osx-bin" : "linux64-bin",
  "hermesc",
);

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: ["ignore", "ignore", "inherit"] });
}

function assertNoStandIns(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, "utf8"));
  const paths = sources.map((source) => relative(".", resolve(dirname(sourceMapPath), source)));
  if (!paths.some((path) => path.startsWith("common/src/"))) {
    throw new Error(`${sourceMapPath} lists no source in common/src, so its paths did not resolve`);
  }
  const standInPaths = paths.filter((path) => /^(dev|test|__tests__)\//.test(path));
  if (standInPaths.length > 0) {
    throw new Error(`${sourceMapPath} includes ${standInPaths.join(", ")}`);
  }
}

function checkAppBundle(platform: string): void {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand("react-native", [
    "bundle",
    `--platform=${platform}`,
    "--dev=false",
    "--minify=false",
    "--entry-file=index.js",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  assertNoStandIns(`${bundlePath}.map`);
  runCommand(HERMESC_PATH, ["-emit-binary", "-O", "-w", "-out", bytecodePath, bundlePath]);
  console.log(`${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAppBundle("android");
checkAppBundle("ios");
runCommand("npm", ["run", "build:server"]);
assertNoStandIns(SERVER_SOURCE_MAP_PATH);
console.log("No build includes anything from dev/ or test/");
