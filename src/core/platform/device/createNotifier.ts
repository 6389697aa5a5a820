import NativeWakelineNotifier from "../native/NativeWakelineNotifier";
import type { Notifier } from "../Notifier";
import type { Permissions } from "../Permissions";

export function createNotifier(permissions: Pick<Permissions, "request">): Notifier {
  return {
    schedule: (alarm) => NativeWakelineNotifier.schedule(JSON.stringify(alarm)),
    cancel: (id) => NativeWakelineNotifier.cancel(id),
    listScheduledIds: () => NativeWakelineNotifier.listScheduledIds(),
    async requestPermission() {
      // The system shows one prompt at a time.
      const statuses = [
        await permissions.request("notifications"),
        await permissions.request("exactAlarms"),
      ];
      return statuses.every((status) => status === "granted" || status === "notApplicable");
    },
  };
}
