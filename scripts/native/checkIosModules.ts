import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { codegenConfig } from "../../package.json";
import { SOURCE_DIRECTORY } from "./iosPaths";
import { listFiles } from "./listFiles";

const MODULE_DIRECTORY = join(SOURCE_DIRECTORY, "Modules");

function listMethodSignatures(source: string): string[] {
  const signatures = source.match(/^- \([^;{]+/gm) ?? [];
  return signatures.map((signature) => signature.replace(/\s+/g, " ").trim());
}

/** Returns the selector of each message whose receiver is a Swift bridge or its class. */
function listForwardedSelectors(source: string): string[] {
  return [...source.matchAll(/\[\w+Bridge (?:alloc\] )?([^\]^]+)/g)]
    .map(([, message = ""]) => message.match(/\w+:/g)?.join("") ?? message)
    .filter((selector) => selector !== "init");
}

function checkModule(protocol: string, moduleName: string, className: string): string[] {
  const modulePath = join(MODULE_DIRECTORY, `${className}.mm`);
  const bridgePath = join(MODULE_DIRECTORY, `${moduleName}Bridge.swift`);
  const missingPaths = [modulePath, bridgePath].filter((path) => !existsSync(path));
  if (missingPaths.length > 0) return missingPaths.map((path) => `${path} does not exist`);

  const moduleSource = readFileSync(modulePath, "utf8");
  const bridgeSource = readFileSync(bridgePath, "utf8");
  const implementedSignatures = listMethodSignatures(moduleSource);

  return [
    ...listMethodSignatures(protocol)
      .filter((signature) => !implementedSignatures.includes(signature))
      .map((signature) => `${modulePath} does not implement ${signature}`),
    ...listForwardedSelectors(moduleSource)
      .filter((selector) => !bridgeSource.includes(`@objc(${selector})`))
      .map((selector) => `${bridgePath} does not declare @objc(${selector})`),
  ];
}

export function checkIosModules(codegenDirectory: string): string[] {
  const headerName = `${codegenConfig.name}.h`;
  // Android's output has a header of the same name, without Objective-C protocols.
  const specHeader = listFiles(codegenDirectory, headerName)
    .map((path) => readFileSync(path, "utf8"))
    .find((source) => source.includes("@protocol"));
  if (!specHeader) return [`${codegenDirectory} holds no iOS ${headerName}`];

  const classNames: Record<string, string> = codegenConfig.ios.modulesProvider;
  return [...specHeader.matchAll(/@protocol Native(\w+)Spec .*?@end/gs)].flatMap(
    ([protocol, moduleName = ""]) => {
      const className = classNames[moduleName];
      if (!className) return [`package.json has no modulesProvider entry for ${moduleName}`];
      return checkModule(protocol, moduleName, className);
    },
  );
}
