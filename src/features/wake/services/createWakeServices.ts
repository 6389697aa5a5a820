import type { Services } from "../../../atoms/Services";
import { lastMorningAtom, listRecentMornings, saveMorning } from "../../collection";
import { getCallCredentials, isLiveCallAllowed, recordLiveCall } from "../../premium";
import type { WakeServices } from "./WakeServices";

export function createWakeServices(services: Services): WakeServices {
  return {
    ...services,
    morningHistory: {
      getLastMorning: () => services.store.get(lastMorningAtom),
      listRecentMornings: (count) => listRecentMornings(services, count),
      saveMorning: (morning) => saveMorning(services, morning),
    },
    liveCallAccess: {
      isAllowed: () => isLiveCallAllowed(services),
      getCredentials: (signal) => getCallCredentials(services, signal),
      countCall: () => recordLiveCall(services),
    },
  };
}
