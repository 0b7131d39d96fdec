import { Palettes } from "@/constants/colors";
import { TONES } from "../tones";

const SURFACES = ["background", "surface", "surfaceVariant", "primaryContainer", "warningContainer", "infoContainer"];
const TEXT_TOKENS = ["onSurface", "onSurfaceVariant", "primary", "warning", "info", "error"];

const PAIRS = [
  ...SURFACES.flatMap((surface) => TEXT_TOKENS.map((text) => [text, surface])),
  ...["onSurface", "onSurfaceVariant", "info", "error"].map((text) => [text, "headerGradient"]),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ["onSos", "sos"],
  ["surface", "onSurface"],
];

/** WCAG 2 relative luminance. */
function getLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries(Palettes))(
  "every text and background pair reaches 4.5:1 in the %s theme",
  (_scheme, colors) => {
    const failingPairs = PAIRS.filter((pair) => {
      const luminances = pair.map((token) => getLuminance(colors[token]) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < 4.5;
    });
    expect(failingPairs).toEqual([]);
  }
);
