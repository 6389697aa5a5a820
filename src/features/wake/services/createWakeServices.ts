import type { Services } from "../../../atoms/Services";
import { listRecentMornings, saveMorning } from "../../collection";
import { getCallCredentials, isLiveCallAllowed, recordLiveCall } from "../../premium";
import type { WakeServices } from "./WakeServices";

export function createWakeServices(services: Services): WakeServices {
  return {
    ...services,
    morningHistory: {
      listRecentMornings: (count) => listRecentMornings(services, count),
      saveMorning: (morning) => saveMorning(services, morning),
    },
    liveCallAccess: {
      isAllowed: () => isLiveCallAllowed(services),
      getCredentials: () => getCallCredentials(services),
      countCall: (serverCallCount) => recordLiveCall(services, serverCallCount),
    },
  };
}
