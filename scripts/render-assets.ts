// Renders assets/source/**/*.svg to the bitmaps that the app ships, because native SVG decoders differ.
import { mkdir, readdir } from "node:fs/promises";
import path from "node:path";

import sharp, { type Sharp } from "sharp";

const ASSETS_DIRECTORY = path.join(__dirname, "..", "assets");
const SOURCE_DIRECTORY = path.join(ASSETS_DIRECTORY, "source");

const SVG_DEFAULT_DPI = 72;
const POSTER_WIDTH = 900;
const ILLUSTRATION_WIDTH = 1200;
const AVATAR_WIDTH = 288;
const ICON_WIDTH = 1024;
const NOTIFICATION_ICON_WIDTH = 96;
// Android launchers may mask everything outside a centred circle of 66 dp on the 108 dp layer.
const ADAPTIVE_ICON_PADDING = 168;

async function rasterizeSvg(sourcePath: string, width: number): Promise<Sharp> {
  const absolutePath = path.join(SOURCE_DIRECTORY, sourcePath);
  const metadata = await sharp(absolutePath).metadata();
  const density = (SVG_DEFAULT_DPI * width) / metadata.width;
  return sharp(absolutePath, { density }).resize({ width });
}

async function renderDirectory(directory: string, getWidth: (name: string) => number) {
  const outputDirectory = path.join(ASSETS_DIRECTORY, directory);
  await mkdir(outputDirectory, { recursive: true });
  for (const fileName of await readdir(path.join(SOURCE_DIRECTORY, directory))) {
    const { name } = path.parse(fileName);
    const image = await rasterizeSvg(path.join(directory, fileName), getWidth(name));
    await image
      .webp({ quality: 84, effort: 6, smartSubsample: true })
      .toFile(path.join(outputDirectory, `${name}.webp`));
  }
}

function getArtWidth(name: string): number {
  return name.startsWith("avatar_") || name === "app_icon" ? AVATAR_WIDTH : ILLUSTRATION_WIDTH;
}

async function rasterizeAdaptiveLayer(sourcePath: string): Promise<Sharp> {
  const padding = ADAPTIVE_ICON_PADDING;
  const image = await rasterizeSvg(sourcePath, ICON_WIDTH - 2 * padding);
  return image.extend({
    top: padding,
    right: padding,
    bottom: padding,
    left: padding,
    background: "transparent",
  });
}

async function renderIcons() {
  const outputDirectory = path.join(ASSETS_DIRECTORY, "icons");
  await mkdir(outputDirectory, { recursive: true });
  const imagesByName = {
    // The App Store rejects an icon that has an alpha channel.
    icon: (await rasterizeSvg("art/app_icon.svg", ICON_WIDTH)).removeAlpha(),
    "adaptive-foreground": await rasterizeAdaptiveLayer("icons/mark.svg"),
    "adaptive-monochrome": await rasterizeAdaptiveLayer("icons/mark_monochrome.svg"),
    splash: await rasterizeSvg("icons/mark.svg", ICON_WIDTH),
    notification: await rasterizeSvg("icons/mark_monochrome.svg", NOTIFICATION_ICON_WIDTH),
  };
  for (const [name, image] of Object.entries(imagesByName)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(outputDirectory, `${name}.png`));
  }
}

void Promise.all([
  renderDirectory("posters", () => POSTER_WIDTH),
  renderDirectory("art", getArtWidth),
  renderIcons(),
]);
