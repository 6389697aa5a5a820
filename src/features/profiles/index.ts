import { profileListAtom } from "../../atoms/profiles";
import type { Feature } from "../Feature";
import { ProfileEditorScreen } from "./screens/ProfileEditorScreen";
import { ProfilesScreen } from "./screens/ProfilesScreen";

export const profilesFeature: Feature = {
  stackScreens: { Profiles: ProfilesScreen, ProfileEditor: ProfileEditorScreen },
  storedAtoms: [profileListAtom],
};
