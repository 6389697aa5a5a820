const KOTLIN_TYPES: Record<string, string> = { boolean: "Boolean", double: "Double" };

function getKotlinType(javaType: string): string {
  return KOTLIN_TYPES[javaType] ?? javaType;
}

function listExpectedOverrides(specSource: string): string[] {
  return [...specSource.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)].map(
    ([, returnType = "", methodName, javaParameters = ""]) => {
      const parameters = javaParameters.replace(
        /(\w+) (\w+)/g,
        (_, javaType: string, name: string) => `${name}: ${getKotlinType(javaType)}`,
      );
      const returnClause = returnType === "void" ? "" : `: ${getKotlinType(returnType)}`;
      return `override fun ${methodName}(${parameters})${returnClause}`;
    },
  );
}

function removeFormatting(kotlinSource: string): string {
  return kotlinSource.replace(/\s/g, "").replaceAll(",)", ")");
}

/** Checks that a registered Kotlin class overrides each method of the generated Java `specSource`. */
export function checkTurboModule(specSource: string, kotlinSources: string[]): string[] {
  const specName = /abstract class (\w+)/.exec(specSource)?.[1];
  const moduleSource = kotlinSources
    .map(removeFormatting)
    .find((source) => source.includes(`:${specName}(`));
  if (!moduleSource) return [`No Kotlin class extends ${specName}`];

  const isRegistered = kotlinSources.some((source) => source.includes(`${specName}.NAME to`));
  if (!isRegistered) return [`WakelinePackage does not register ${specName}`];

  return listExpectedOverrides(specSource)
    .filter((signature) => !moduleSource.includes(removeFormatting(signature)))
    .map((signature) => `The subclass of ${specName} lacks ${signature}`);
}
