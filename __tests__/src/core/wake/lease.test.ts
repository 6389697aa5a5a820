import { startListening, startRing } from "../../../../test/wake/createReducerDriver";

it("does not take the lease before playback advances", () => {
  const driver = startRing();

  const effects = [...driver.sendReports({ type: "turnReady" }), ...driver.advanceTime(3_000)];

  expect(effects).not.toContain("renewLease");
});

it("takes the lease when playback advances", () => {
  expect(startRing().sendReports({ type: "turnReady" }, { type: "playbackAdvanced" })).toContain(
    "renewLease",
  );
});

it("does not take the lease to listen after a turn that made no sound", () => {
  const driver = startRing();
  driver.sendReports({ type: "turnReady" }, { type: "turnPlayed" });

  expect(driver.advanceTime(3_000)).not.toContain("renewLease");
});

it("stops renewing while listening once the lease would outlast 10 s of silence", () => {
  const driver = startListening();
  driver.advanceTime(4_000);

  expect(driver.advanceTime(20_000)).toEqual(["renewLease"]);
});

it("renews for a keystroke after a long silence", () => {
  const driver = startListening();
  driver.advanceTime(20_000);

  expect(driver.dispatch({ type: "callInput", input: { type: "answerEdited" } })).toContain(
    "renewLease",
  );
});

it.each([
  [6_000, ["renewLease"]],
  [8_000, []],
])(
  "treats a loud microphone after %i ms of listening as effects %j",
  (listeningMs, expectedEffects) => {
    const driver = startListening();
    driver.advanceTime(listeningMs);

    expect(driver.sendReports({ type: "speechLevelHeard" })).toEqual(expectedEffects);
  },
);

it("renews for a spoken reply that continues past the listening window", () => {
  const driver = startListening();
  driver.advanceTime(7_000);
  driver.sendReports({ type: "speechLevelHeard" });
  driver.advanceTime(1_000);

  driver.sendReports({ type: "speechLevelHeard" });
  driver.advanceTime(4_000);

  expect(driver.advanceTime(500)).toEqual(["renewLease"]);
});

it("does not let the tone play between a pass and stopRinging", () => {
  expect(startListening().passSession()).not.toContain("releaseLease");
});
