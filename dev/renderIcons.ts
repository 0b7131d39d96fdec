/** Draws every icon in assets/ from one mark: the outline of a flame that holds a leaf's veins. */
import path from "node:path";
import { chromium } from "@playwright/test";
import { Palettes } from "@/constants/colors";
import { LogoPaths } from "@/constants/logoPaths";
import { getLaunchOptions } from "./chromium";

interface IconSpec {
  size: number;
  /** The mark's size relative to the canvas. */
  scale: number;
  /** The corner radius of the background, in percent. Absent for a transparent canvas. */
  backgroundRadius?: number;
}

const ICONS: Record<string, IconSpec> = {
  "icon.png": { size: 1024, scale: 0.74, backgroundRadius: 0 },
  "logo.png": { size: 480, scale: 0.74, backgroundRadius: 24 },
  "adaptive-icon.png": { size: 1024, scale: 0.54 },
  "monochrome-icon.png": { size: 432, scale: 0.5 },
  "notification-icon.png": { size: 96, scale: 1 },
};

function drawIcon({ scale, backgroundRadius }: IconSpec): string {
  const background =
    backgroundRadius === undefined
      ? ""
      : `<rect width="100" height="100" rx="${backgroundRadius}" fill="url(#ground)"/>`;
  return `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">
    <linearGradient id="ground" x2="0" y2="1"><stop stop-color="#17937F"/><stop offset="1" stop-color="${Palettes.light.primary}"/></linearGradient>
    <mask id="veins"><rect width="100" height="100" fill="#fff"/><path d="${LogoPaths.veins}" fill="none" stroke="#000" stroke-width="4.5" stroke-linecap="round"/></mask>
    ${background}
    <g transform="translate(50 51) scale(${scale}) translate(-50 -50)"><path d="${LogoPaths.flame}" fill="#fff" mask="url(#veins)"/></g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const [fileName, icon] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(drawIcon(icon));
    await page.screenshot({
      path: path.join(__dirname, "../assets", fileName),
      omitBackground: icon.backgroundRadius !== 0,
    });
  }
  await browser.close();
}

void renderIcons();
