import { type ComponentProps, type ReactNode, useEffect, useRef } from "react";

import { useAnnounce } from "../hooks/useAnnouncement";
import { AppText } from "./AppText";

type LiveTextProps = ComponentProps<typeof AppText> & { children: string };

/** Text that a screen reader announces when it changes. Phones ignore `aria-live` on text. */
export function LiveText({ children, ...textProps }: LiveTextProps): ReactNode {
  const announceText = useAnnounce();
  const previousTextRef = useRef(children);

  useEffect(() => {
    if (children !== previousTextRef.current) void announceText(children);
    previousTextRef.current = children;
  }, [announceText, children]);

  return <AppText {...textProps}>{children}</AppText>;
}
