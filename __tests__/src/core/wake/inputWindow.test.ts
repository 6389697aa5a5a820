import type { WakeEvent } from "../../../../src/core/wake/WakeEvent";
import { type ReducerDriver, startListening } from "../../../../test/wake/createReducerDriver";

const KEYSTROKE: WakeEvent = { type: "callInput", input: { type: "answerEdited" } };
const MICROPHONE_TAP: WakeEvent = { type: "callInput", input: { type: "microphonePressed" } };
const SPEECH: WakeEvent = { type: "callReport", report: { type: "partialText", text: "forty" } };

function repeatInputFor30Seconds(driver: ReducerDriver, event: WakeEvent) {
  for (let inputIndex = 0; inputIndex < 6; inputIndex += 1) {
    driver.dispatch(event);
    driver.advanceTime(5_000);
  }
}

it.each([KEYSTROKE, MICROPHONE_TAP, SPEECH])(
  "stops renewing the lease after 30 s of %j",
  (event) => {
    const driver = startListening();

    repeatInputFor30Seconds(driver, event);

    expect(driver.dispatch(event)).toEqual([]);
  },
);

it("plays a turn that endless typing postpones", () => {
  const driver = startListening();
  driver.dispatch(KEYSTROKE);
  driver.sendReports({ type: "turnReady" });

  repeatInputFor30Seconds(driver, KEYSTROKE);
  driver.dispatch(KEYSTROKE);

  expect(driver.advanceTime(2_000)).toContain("playTurn");
});

it("lets the caller finish a turn after 30 s of interruptions", () => {
  const driver = startListening();
  repeatInputFor30Seconds(driver, MICROPHONE_TAP);
  driver.sendReports({ type: "turnReady" });

  expect(driver.dispatch(MICROPHONE_TAP)).not.toContain("listenForReply");
});

it("accepts input again after a whole turn", () => {
  const driver = startListening();
  repeatInputFor30Seconds(driver, KEYSTROKE);

  driver.sendReports({ type: "turnPlayed" });

  expect(driver.dispatch(KEYSTROKE)).toContain("renewLease");
});

it.each([
  ["incorrect", true],
  ["incomplete", false],
] as const)("after an %s answer, accepts input again: %s", (grade, isAccepted) => {
  const driver = startListening();
  const { progress } = driver.state.session!.test!;
  repeatInputFor30Seconds(driver, SPEECH);

  driver.sendReports({ type: "testResult", grade, progress, isPassed: false });

  expect(driver.dispatch(SPEECH).includes("renewLease")).toBe(isAccepted);
});

it("grades an answer that took longer than 30 s to type", () => {
  const driver = startListening();
  repeatInputFor30Seconds(driver, KEYSTROKE);

  expect(
    driver.dispatch({ type: "callInput", input: { type: "answerSubmitted", text: "42" } }),
  ).toContain("submitAnswer");
});
