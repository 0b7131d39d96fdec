import { Palettes } from "@/constants/colors";
import { TONES } from "../tones";

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ["background", "surface", "surfaceVariant", "primaryContainer", "warningContainer", "infoContainer"];
const TEXT_TOKENS = ["onSurface", "onSurfaceVariant", "primary", "warning", "info", "error"];
const { hero: heroTone, ...opaqueTones } = TONES;

/** Each entry is a text token followed by its background layers, from top to bottom. */
const COLOR_STACKS = [
  ...SURFACES.flatMap((surface) => TEXT_TOKENS.map((text) => [text, surface])),
  ...["onSurface", "onSurfaceVariant", "info", "error"].map((text) => [text, "headerGradient"]),
  ...Object.values(opaqueTones).map(({ foreground, background }) => [foreground, background]),
  ...["heroStart", "heroEnd"].flatMap((gradientEnd) => [
    ["onHero", gradientEnd],
    ["onHeroVariant", gradientEnd],
    ["onHero", "heroControl", gradientEnd],
    [heroTone.foreground, heroTone.background, gradientEnd],
  ]),
  ["heroEnd", "onHero"],
  ["onSos", "sos"],
  ["surface", "onSurface"],
];

/** Returns red, green, blue and, when `hex` has it, alpha, each from 0 to 1. */
function parseColor(hex) {
  return hex.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

function compositeLayers(layers) {
  return layers.reduceRight((backdrop, layer) => {
    const alpha = layer[3] ?? 1;
    return backdrop.map((channel, index) => layer[index] * alpha + channel * (1 - alpha));
  });
}

/** WCAG 2 relative luminance. */
function getLuminance(color) {
  const [red, green, blue] = color.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries(Palettes))(
  "every text and background pair has a contrast of at least 4.5:1 in the %s theme",
  (_scheme, colors) => {
    const failingStacks = COLOR_STACKS.filter((tokens) => {
      const [text, ...layers] = tokens.map((token) => parseColor(colors[token]));
      const luminances = [text, compositeLayers(layers)].map((color) => getLuminance(color) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < MIN_TEXT_CONTRAST;
    });
    expect(failingStacks).toEqual([]);
  }
);
