import { checkIosModules } from "./checkIosModules";
import { checkIosProject } from "./checkIosProject";
import { checkIosPropertyLists } from "./checkIosPropertyLists";
import { checkIosSwiftSyntax } from "./checkIosSwiftSyntax";

/**
 * Returns the problems that can be found without Xcode. `codegenDirectory` is the output path of
 * `react-native codegen`.
 */
export function checkIos(codegenDirectory: string): string[] {
  return [
    ...checkIosSwiftSyntax(),
    ...checkIosPropertyLists(),
    ...checkIosProject(),
    ...checkIosModules(codegenDirectory),
  ];
}
