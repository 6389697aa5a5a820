import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
} from "@testing-library/react-native";
import { CALLER_IDS } from "@wakeline/common/callers/callerIds";
import type { ReactElement } from "react";
import { Text } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import Svg, { LinearGradient, Path } from "react-native-svg";

import { createServices } from "../../../../src/app/createServices";
import { AnimatedBackground } from "../../../../src/components/art/AnimatedBackground";
import { AppLogo } from "../../../../src/components/art/AppLogo";
import { Badge } from "../../../../src/components/art/Badge";
import { Cabinet } from "../../../../src/components/art/Cabinet";
import { CallerSign } from "../../../../src/components/art/CallerSign";
import { EmptyStateArt } from "../../../../src/components/art/EmptyStateArt";
import { Frame } from "../../../../src/components/art/Frame";
import { OnboardingArt } from "../../../../src/components/art/OnboardingArt";
import { Piece } from "../../../../src/components/art/Piece";
import { Scene } from "../../../../src/components/art/Scene";
import { Star } from "../../../../src/components/art/Star";
import { TierClock } from "../../../../src/components/art/TierClock";
import { ServicesContext } from "../../../../src/hooks/useServices";
import {
  ANIMATED_BACKGROUND_IDS,
  BADGE_IDS,
  CLOCK_TIERS,
  FRAME_IDS,
  PIECE_IDS,
  SCENE_IDS,
} from "../../../../src/models/artIds";
import { createFakePhone } from "../../../../test/createFakePhone";

const EMPTY_STATE_SUBJECTS = [
  "alarms",
  "mornings",
  "prayer",
  "timers",
  "events",
  "habits",
  "search",
] as const;
const ONBOARDING_SUBJECTS = [
  "welcome",
  "privacy",
  "alarmPermission",
  "microphonePermission",
  "premium",
] as const;

const VARIANTS = Object.entries({
  AnimatedBackground: ANIMATED_BACKGROUND_IDS.map((id) => (
    <AnimatedBackground backgroundId={id} isPlaying={false} />
  )),
  AppLogo: [<AppLogo size={48} />],
  Badge: BADGE_IDS.map((id) => <Badge badgeId={id} size={48} />),
  Cabinet: [0, 1, 179, 180].map((count) => (
    <Cabinet tier="wood" pieceIds={[]} morningCount={count} />
  )),
  CallerSign: CALLER_IDS.map((id) => <CallerSign callerId={id} size={48} />),
  EmptyStateArt: EMPTY_STATE_SUBJECTS.map((subject) => (
    <EmptyStateArt subject={subject} size={48} />
  )),
  Frame: FRAME_IDS.map((id) => <Frame frameId={id} size={48} />),
  OnboardingArt: ONBOARDING_SUBJECTS.map((subject) => (
    <OnboardingArt subject={subject} size={48} />
  )),
  Piece: PIECE_IDS.map((id) => <Piece pieceId={id} size={48} />),
  Scene: SCENE_IDS.map((id) => <Scene sceneId={id} />),
  Star: [true, false].map((isEarned) => <Star isEarned={isEarned} size={48} />),
  TierClock: CLOCK_TIERS.map((tier) => <TierClock tier={tier} size={48} />),
});

function renderArt(element: ReactElement) {
  render(
    <ServicesContext value={createServices(createFakePhone(), [])}>{element}</ServicesContext>,
  );
  fireEvent(screen.root, "layout", { nativeEvent: { layout: { width: 360, height: 760 } } });
}

function renderPathData(element: ReactElement): string[] {
  renderArt(element);
  return screen.UNSAFE_getAllByType(Path).map((path) => path.props.d);
}

function getFirstSpriteStyle() {
  const [sprite] = screen.root.findAll((node) => node.props.jestAnimatedStyle !== undefined);
  return getAnimatedStyle(sprite);
}

describe.each(VARIANTS)("%s", (_name, elements) => {
  it("draws a different picture for each variant", () => {
    const pictures = elements.map((element) => renderPathData(element).join());

    expect(new Set(pictures).size).toBe(elements.length);
  });

  // Android's path parser throws on malformed data such as NaN, which a browser ignores.
  it("draws paths that hold only commands and numbers", () => {
    const paths = elements.flatMap(renderPathData);

    expect(paths.filter((path) => !/^M[\d\s.,eMLHVCSQTAZ-]+$/i.test(path))).toEqual([]);
  });

  it("is hidden from screen readers", () => {
    renderArt(elements[0]!);

    expect(screen.UNSAFE_getAllByType(Svg).every((svg) => isHiddenFromAccessibility(svg))).toBe(
      true,
    );
  });
});

it("gives two instances of a drawing different gradient ids", () => {
  const sign = <CallerSign callerId="fajrCalm" size={48} />;
  render(
    <>
      {sign}
      {sign}
    </>,
  );

  const ids = screen.UNSAFE_getAllByType(LinearGradient).map((gradient) => gradient.props.id);

  expect(new Set(ids).size).toBe(ids.length);
});

it("keeps the child of a frame accessible", () => {
  renderArt(
    <Frame frameId="rope" size={96}>
      <Text>Level 3</Text>
    </Frame>,
  );

  expect(screen.getByText("Level 3")).toBeOnTheScreen();
});

it("shows an earned piece in the cabinet", () => {
  const roosterPaths = renderPathData(<Piece pieceId="rooster" size={48} />);

  const cabinetPaths = renderPathData(
    <Cabinet tier="wood" pieceIds={["rooster"]} morningCount={0} />,
  );

  expect(cabinetPaths).toEqual(expect.arrayContaining(roosterPaths));
});

it("draws the same full cabinet after 180 mornings and after ten years", () => {
  const [full, afterTenYears] = [180, 3_650].map((count) =>
    renderPathData(<Cabinet tier="diamond" pieceIds={[]} morningCount={count} />),
  );

  expect(afterTenYears).toEqual(full);
});

it("moves an animated background that is playing", () => {
  renderArt(<AnimatedBackground backgroundId="clouds" isPlaying />);
  const initialStyle = getFirstSpriteStyle();

  act(() => jest.advanceTimersByTime(500));

  expect(getFirstSpriteStyle()).not.toEqual(initialStyle);
});

it("keeps an animated background still when it is not playing", () => {
  renderArt(<AnimatedBackground backgroundId="clouds" isPlaying={false} />);
  const initialStyle = getFirstSpriteStyle();

  act(() => jest.advanceTimersByTime(500));

  expect(getFirstSpriteStyle()).toEqual(initialStyle);
});
