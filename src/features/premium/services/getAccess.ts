import { subscriptionAtom } from "../../../atoms/premium";
import type { Services } from "../../../atoms/Services";
import { installationAtom } from "../../../atoms/settings";
import { type Access, computeAccess } from "../../../core/premium/access";
import type { Installation } from "../../../models/Installation";

export function getAccess({ clock, store }: Services): Access {
  return computeAccess(store.get(installationAtom), store.get(subscriptionAtom), clock.getNowMs());
}

export function getInstallation({ store }: Services): Installation {
  const installation = store.get(installationAtom);
  if (installation === null) throw new Error("installation is null until onboarding is complete");
  return installation;
}
