/** Derives the launcher icons, the launch screen images and `AppLogo` from assets/icon/icon.svg. */
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { dirname } from "node:path";

import type { Page } from "playwright-core";

import { launchChromium } from "../dev/preview/openPreviewPage";

const SOURCE_PATH = "assets/icon/icon.svg";
const ANDROID_DIRECTORY = "android/app/src/main/res";
const IOS_DIRECTORY = "ios/Wakeline/Images.xcassets";
const LOGO_PATH = "src/components/art/generated/logo.json";

/** An adaptive icon is 108 units wide. Launchers show the central 72, so iOS and the logo do too. */
const FULL_VIEW_BOX = "0 0 108 108";
const VISIBLE_VIEW_BOX = "18 18 72 72";

const IOS_ICON_SIZE_PX = 1024;
/** The size of the icon on Android's launch screen, and of the image in LaunchScreen.storyboard. */
const LAUNCH_LOGO_SIZE_PT = 288;

interface IconPath {
  d: string;
  fill: string;
  isColorOnly: boolean;
}

interface Icon {
  background: IconPath[];
  foreground: IconPath[];
  launchColor: string;
}

function readLayer(page: Page, groupId: string): Promise<IconPath[]> {
  return page.locator(`#${groupId} > path`).evaluateAll((paths) =>
    paths.map((path) => {
      const d = path.getAttribute("d");
      const fill = path.getAttribute("fill");
      if (d === null || fill === null || !/^#[0-9A-F]{6}$/i.test(fill)) {
        throw new Error(`A path must have d and a #RRGGBB fill, received ${path.outerHTML}`);
      }
      return { d, fill, isColorOnly: path.classList.contains("color-only") };
    }),
  );
}

async function readIcon(page: Page): Promise<Icon> {
  await page.setContent(await readFile(SOURCE_PATH, "utf8"));
  const background = await readLayer(page, "background");
  const foreground = await readLayer(page, "foreground");
  if (background[0] === undefined || foreground[0] === undefined) {
    throw new Error(`${SOURCE_PATH} must have paths in both #background and #foreground`);
  }
  return { background, foreground, launchColor: background[0].fill };
}

async function writeOutput(path: string, content: string | Buffer): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
  console.log(`Wrote ${path}`);
}

function writeJson(path: string, value: object): Promise<void> {
  return writeOutput(path, `${JSON.stringify(value, null, 2)}\n`);
}

function writeAndroidResource(path: string, lines: string[]): Promise<void> {
  const header = [
    `<?xml version="1.0" encoding="utf-8"?>`,
    `<!-- Generated from ${SOURCE_PATH} by "npm run generate:icons". -->`,
  ];
  return writeOutput(`${ANDROID_DIRECTORY}/${path}`, [...header, ...lines, ""].join("\n"));
}

function formatVectorDrawable(paths: IconPath[]): string[] {
  return [
    `<vector xmlns:android="http://schemas.android.com/apk/res/android"`,
    `    android:width="108dp" android:height="108dp"`,
    `    android:viewportWidth="108" android:viewportHeight="108">`,
    ...paths.map(
      ({ d, fill }) => `    <path android:fillColor="${fill}" android:pathData="${d}" />`,
    ),
    `</vector>`,
  ];
}

async function writeAndroidResources({ background, foreground, launchColor }: Icon): Promise<void> {
  const monochrome = foreground
    .filter(({ isColorOnly }) => !isColorOnly)
    .map((path) => ({ ...path, fill: "#FFFFFF" }));
  const layers = Object.entries({ background, foreground, monochrome });

  for (const [name, paths] of layers) {
    await writeAndroidResource(`drawable/ic_launcher_${name}.xml`, formatVectorDrawable(paths));
  }
  for (const iconName of ["ic_launcher", "ic_launcher_round"]) {
    await writeAndroidResource(`mipmap-anydpi/${iconName}.xml`, [
      `<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">`,
      ...layers.map(([name]) => `    <${name} android:drawable="@drawable/ic_launcher_${name}" />`),
      `</adaptive-icon>`,
    ]);
  }
  await writeAndroidResource("values/launch_colors.xml", [
    `<resources>`,
    `    <color name="launch_background">${launchColor}</color>`,
    `</resources>`,
  ]);
}

/** Chromium omits the alpha channel when `paths` cover the view box, as the App Store requires. */
async function renderPng(
  page: Page,
  paths: IconPath[],
  viewBox: string,
  sizePx: number,
): Promise<Buffer> {
  const content = paths.map(({ d, fill }) => `<path fill="${fill}" d="${d}"/>`).join("");
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<svg style="position:fixed;inset:0" viewBox="${viewBox}">${content}</svg>`,
  );
  return page.screenshot({ omitBackground: true });
}

function writeAssetContents(assetName: string, contents: object): Promise<void> {
  return writeJson(`${IOS_DIRECTORY}/${assetName}/Contents.json`, {
    ...contents,
    info: { author: "xcode", version: 1 },
  });
}

async function writeIosIcon(page: Page, { background, foreground }: Icon): Promise<void> {
  const filename = "AppIcon.png";
  const png = await renderPng(
    page,
    [...background, ...foreground],
    VISIBLE_VIEW_BOX,
    IOS_ICON_SIZE_PX,
  );
  await writeOutput(`${IOS_DIRECTORY}/AppIcon.appiconset/${filename}`, png);
  await writeAssetContents("AppIcon.appiconset", {
    images: [
      {
        filename,
        idiom: "universal",
        platform: "ios",
        size: `${IOS_ICON_SIZE_PX}x${IOS_ICON_SIZE_PX}`,
      },
    ],
  });
}

async function writeIosLaunchAssets(page: Page, { foreground, launchColor }: Icon): Promise<void> {
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `LaunchLogo@${scale}x.png`;
    const png = await renderPng(page, foreground, FULL_VIEW_BOX, LAUNCH_LOGO_SIZE_PT * scale);
    await writeOutput(`${IOS_DIRECTORY}/LaunchLogo.imageset/${filename}`, png);
    images.push({ filename, idiom: "universal", scale: `${scale}x` });
  }
  await writeAssetContents("LaunchLogo.imageset", { images });

  const [red, green, blue] = [1, 3, 5].map((start) => `0x${launchColor.slice(start, start + 2)}`);
  const color = { "color-space": "srgb", components: { red, green, blue, alpha: "1.000" } };
  await writeAssetContents("LaunchBackground.colorset", {
    colors: [{ color, idiom: "universal" }],
  });
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    const icon = await readIcon(page);
    await writeAndroidResources(icon);
    await writeIosIcon(page, icon);
    await writeIosLaunchAssets(page, icon);
    await writeJson(LOGO_PATH, {
      viewBox: VISIBLE_VIEW_BOX,
      paths: [...icon.background, ...icon.foreground].map(({ d, fill }) => ({ d, fill })),
    });
  } finally {
    await browser.close();
  }
}

generateIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
