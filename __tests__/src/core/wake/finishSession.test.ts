import { startRing } from "../../../../test/wake/createReducerDriver";

it.each([
  [120_000, true],
  [120_500, false],
])("after a pass at %i ms, sets the quick star to %s", (ringingMs, quick) => {
  const driver = startRing();

  driver.advanceTime(ringingMs);
  driver.passSession();

  expect(driver.state.unsavedMornings).toMatchObject([{ stars: { awake: true, quick } }]);
});

it.each([
  [0, true],
  [5, false],
] as const)(
  "with a proof delay of %i min, sets the still-up star to %s",
  (proofDelayMin, stillUp) => {
    const driver = startRing({ proofDelayMin });

    driver.passSession();

    expect(driver.state.unsavedMornings).toMatchObject([{ stars: { stillUp } }]);
  },
);

it("awards no star for a give-up", () => {
  const driver = startRing({ difficulty: "gentle" });

  driver.dispatch({ type: "giveUpPressed" });

  expect(driver.state.unsavedMornings).toMatchObject([
    { gaveUp: true, awakeAt: null, stars: { awake: false, quick: false, stillUp: false } },
  ]);
});

it.each([
  ["standard", 59_500, false],
  ["standard", 60_000, true],
  ["relentless", 179_500, false],
  ["relentless", 180_000, true],
] as const)(
  "on %s difficulty at %i ms, accepts a give-up: %s",
  (difficulty, ringingMs, isAccepted) => {
    const driver = startRing({ difficulty });

    driver.advanceTime(ringingMs);
    driver.dispatch({ type: "giveUpPressed" });

    expect(driver.state.session === null).toBe(isAccepted);
  },
);

it("schedules the proof from the end of the call, also after a give-up", () => {
  const driver = startRing({ proofDelayMin: 10 });

  driver.advanceTime(90_000);
  driver.dispatch({ type: "giveUpPressed" });

  expect(driver.state.pendingProofs).toMatchObject([
    { dueAtMs: Date.parse("2027-01-12T07:11:30Z") },
  ]);
});

it("still saves the proof's star when the earlier save of its Morning completes late", () => {
  const driver = startRing({ proofDelayMin: 5 });
  driver.passSession();
  const { id, morning } = driver.state.pendingProofs[0]!;
  driver.listOccurrences({ id, kind: "proof" });
  driver.passSession();

  driver.dispatch({ type: "morningSaved", morning });

  expect(driver.state.unsavedMornings).toMatchObject([{ stars: { stillUp: true } }]);
});

it("closes a result that nobody dismisses", () => {
  const driver = startRing();
  driver.passSession();

  driver.advanceTime(15 * 60_000);

  expect(driver.state).toMatchObject({ result: null, call: null });
});
