declare module "cldr" {
  /** Each renderer calls the others through `this`. */
  type RendererByName = Record<string, (value: number) => string | undefined>;

  const cldr: { extractRbnfFunctionByType: (localeId: string) => RendererByName };
  export default cldr;
}
