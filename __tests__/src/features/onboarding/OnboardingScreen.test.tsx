import { screen } from "@testing-library/react-native";

import { renderApp } from "../../../../test/renderApp";

it("stores the first name without surrounding spaces", async () => {
  const app = await renderApp({ isFreshInstall: true });

  await app.typeText("First name (optional)", "  Zoë ");

  expect(app.phone.storage.getDocument("settings").firstName).toBe("Zoë");
});

it("states the limit of a name that is too long", async () => {
  const app = await renderApp({ isFreshInstall: true });

  await app.typeText("First name (optional)", "x".repeat(41));

  expect(screen.getByRole("alert")).toHaveTextContent("Too long. The character limit is 40.");
});

it.each([
  ["alarmPermission", ["notifications", "exactAlarms"]],
  ["microphonePermission", ["microphone"]],
] as const)(
  "requests its permissions when step %s is confirmed",
  async (onboardingStep, expectedNames) => {
    const app = await renderApp({ settings: { onboardingStep } });
    const request = jest.spyOn(app.phone.permissions, "request");

    await app.press("Continue");

    expect(request.mock.calls.flat()).toEqual(expectedNames);
  },
);

it("resumes at its step after a reload", async () => {
  const app = await renderApp({ isFreshInstall: true });

  await app.press("Continue");
  await app.restart();

  expect(screen.getByText("Pick your look")).toBeVisible();
});
