import { readFileSync } from "node:fs";

import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

import { SOURCE_DIRECTORY } from "./iosPaths";
import { listFiles } from "./listFiles";

registerDynamicLanguage({ swift });

/** The parser recovers from a missing token by inserting an empty node instead of an error. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === "";
  if (node.kind() === "ERROR" || isMissingToken) return [node];
  return node.children().flatMap(findSyntaxErrors);
}

export function checkIosSwiftSyntax(): string[] {
  return listFiles(SOURCE_DIRECTORY, ".swift").flatMap((path) => {
    const root = parse("swift", readFileSync(path, "utf8")).root();
    return findSyntaxErrors(root).map(
      (node) => `${path}:${node.range().start.line + 1}: Swift syntax error`,
    );
  });
}
