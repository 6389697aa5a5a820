import { useId } from "react";

/** Returns an id that is unique to the component instance and valid inside `url(#...)`. */
export function useSvgId(): string {
  return `art${useId().replace(/\W/g, "")}`;
}
