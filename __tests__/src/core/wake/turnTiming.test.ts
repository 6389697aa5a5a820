import { startListening } from "../../../../test/wake/createReducerDriver";

it.each([
  [2, "playTurn"],
  [3, "releaseLease"],
])("after %i unanswered prompts, continues with %s", (promptCount, expectedEffect) => {
  expect(startListening(promptCount).sendReports({ type: "turnReady" })).toEqual([expectedEffect]);
});

it("plays the next prompt after 10 s of tone", () => {
  const driver = startListening(3);
  driver.sendReports({ type: "turnReady" });

  expect([driver.advanceTime(9_500), driver.advanceTime(500)]).toEqual([[], ["playTurn"]]);
});

it("stops the tone for a keystroke, and resumes it if no answer follows", () => {
  const driver = startListening(3);
  driver.sendReports({ type: "turnReady" });

  const effects = driver.dispatch({ type: "callInput", input: { type: "answerEdited" } });

  expect(effects).toEqual(["renewLease"]);
  expect(driver.advanceTime(7_000).at(-1)).toBe("releaseLease");
});
