import { atom } from "jotai";

import {
  bedsideBrightnessAtom,
  eventListAtom,
  habitListAtom,
  ringingToolOccurrencesAtom,
  stopwatchRecordAtom,
  timerListAtom,
} from "../../atoms/tools";
import { planEvents } from "../../core/scheduling/planEvents";
import { planHabits } from "../../core/scheduling/planHabits";
import { planTimers } from "../../core/scheduling/planTimers";
import type { Feature } from "../Feature";
import { BedsideClockScreen } from "./screens/BedsideClockScreen";
import { EventEditorScreen } from "./screens/EventEditorScreen";
import { EventListScreen } from "./screens/EventListScreen";
import { HabitEditorScreen } from "./screens/HabitEditorScreen";
import { HabitListScreen } from "./screens/HabitListScreen";
import { StopwatchScreen } from "./screens/StopwatchScreen";
import { TimerEditorScreen } from "./screens/TimerEditorScreen";
import { TimerListScreen } from "./screens/TimerListScreen";
import { ToolRingScreen } from "./screens/ToolRingScreen";
import { ToolsOverviewScreen } from "./screens/ToolsOverviewScreen";
import { rebaseRunningCounters } from "./services/counterCommands";
import { refreshToolOccurrences, watchToolOccurrences } from "./services/watchToolOccurrences";

export const toolsFeature: Feature = {
  tabScreens: { Tools: ToolsOverviewScreen },
  stackScreens: {
    BedsideClock: BedsideClockScreen,
    Timers: TimerListScreen,
    TimerEditor: TimerEditorScreen,
    Stopwatch: StopwatchScreen,
    Events: EventListScreen,
    EventEditor: EventEditorScreen,
    Habits: HabitListScreen,
    HabitEditor: HabitEditorScreen,
  },
  overlay: {
    isVisibleAtom: atom((get) => get(ringingToolOccurrencesAtom).length > 0),
    Component: ToolRingScreen,
  },
  storedAtoms: [
    timerListAtom,
    stopwatchRecordAtom,
    eventListAtom,
    habitListAtom,
    bedsideBrightnessAtom,
  ],
  scheduleSources: [
    {
      name: "timer",
      inputs: [timerListAtom],
      plan: (get, context) => planTimers(get(timerListAtom), context),
    },
    {
      name: "event",
      inputs: [eventListAtom],
      plan: (get, context) => planEvents(get(eventListAtom), context),
    },
    {
      name: "habit",
      inputs: [habitListAtom],
      plan: (get, context) => planHabits(get(habitListAtom), context),
    },
  ],
  start: watchToolOccurrences,
  async refresh(services) {
    await Promise.all([rebaseRunningCounters(services), refreshToolOccurrences(services)]);
  },
};
