import { memo, type ReactElement } from "react";

import { Artboard } from "./drawing/Artboard";
import { CORAL, GOLD } from "./drawing/palette";
import { DeskCalendar } from "./emptyStates/DeskCalendar";
import { Hourglass } from "./emptyStates/Hourglass";
import { Seedling } from "./emptyStates/Seedling";
import { Telescope } from "./emptyStates/Telescope";
import { Windowsill } from "./emptyStates/Windowsill";
import { Lantern } from "./pieces/Lantern";
import { Teacup } from "./pieces/Teacup";
import { TwinBellClock } from "./shapes/TwinBellClock";

const DRAWINGS = {
  alarms: (
    <Windowsill sky="night">
      <TwinBellClock body={CORAL} bells={GOLD} />
    </Windowsill>
  ),
  mornings: (
    <Windowsill sky="sunrise">
      <Teacup />
    </Windowsill>
  ),
  prayer: (
    <Windowsill sky="twilight">
      <Lantern />
    </Windowsill>
  ),
  timers: (
    <Windowsill sky="night">
      <Hourglass />
    </Windowsill>
  ),
  events: (
    <Windowsill sky="twilight">
      <DeskCalendar />
    </Windowsill>
  ),
  habits: (
    <Windowsill sky="day">
      <Seedling />
    </Windowsill>
  ),
  search: (
    <Windowsill sky="night">
      <Telescope />
    </Windowsill>
  ),
};

interface EmptyStateArtProps {
  subject: keyof typeof DRAWINGS;
  size: number;
}

export const EmptyStateArt = memo(function EmptyStateArt({
  subject,
  size,
}: EmptyStateArtProps): ReactElement {
  return <Artboard size={size}>{DRAWINGS[subject]}</Artboard>;
});
