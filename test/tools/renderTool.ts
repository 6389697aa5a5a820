import { renderApp, type RenderedApp } from "../renderApp";

type ToolTitle = "Bedside clock" | "Timers" | "Stopwatch" | "Events" | "Habit reminders";

export async function openTool(app: RenderedApp, title: ToolTitle) {
  await app.press("Tools", "tab");
  await app.press(title);
}

export async function renderTool(title: ToolTitle, options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTool(app, title);
  return app;
}
