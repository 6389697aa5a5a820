import { fillTemplate } from "../text/fillTemplate";
import { getCallContent } from "./getCallContent";
import { resolveCallLocale } from "./resolveLocale";

/** Returns a sentence that greets the sleeper by name, at any time of day. */
export function getGreeting(firstName: string, locale: string): string {
  return fillTemplate(getCallContent(resolveCallLocale(locale)).greeting, { name: firstName });
}
