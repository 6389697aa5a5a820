import { memo, type ReactElement } from "react";

import { Artboard } from "./drawing/Artboard";
import { AlarmPermissionArt } from "./onboarding/AlarmPermissionArt";
import { MicrophonePermissionArt } from "./onboarding/MicrophonePermissionArt";
import { PremiumArt } from "./onboarding/PremiumArt";
import { PrivacyArt } from "./onboarding/PrivacyArt";
import { WelcomeArt } from "./onboarding/WelcomeArt";

const DRAWINGS = {
  welcome: WelcomeArt,
  privacy: PrivacyArt,
  alarmPermission: AlarmPermissionArt,
  microphonePermission: MicrophonePermissionArt,
  premium: PremiumArt,
};

interface OnboardingArtProps {
  subject: keyof typeof DRAWINGS;
  size: number;
}

export const OnboardingArt = memo(function OnboardingArt({
  subject,
  size,
}: OnboardingArtProps): ReactElement {
  const Drawing = DRAWINGS[subject];
  return (
    <Artboard size={size}>
      <Drawing />
    </Artboard>
  );
});
