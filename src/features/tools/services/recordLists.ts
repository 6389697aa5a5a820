import { eventListAtom, habitListAtom, timerListAtom } from "../../../atoms/tools";
import { MAX_HABIT_COUNT } from "../../../models/Habit";
import { MAX_EVENT_COUNT } from "../../../models/OneOffEvent";
import { MAX_TIMER_COUNT } from "../../../models/Timer";

export const TIMER_LIST = { listAtom: timerListAtom, limit: MAX_TIMER_COUNT };
export const EVENT_LIST = { listAtom: eventListAtom, limit: MAX_EVENT_COUNT };
export const HABIT_LIST = { listAtom: habitListAtom, limit: MAX_HABIT_COUNT };
