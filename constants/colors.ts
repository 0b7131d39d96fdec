export interface Palette {
  background: string;
  surface: string;
  surfaceVariant: string;
  outline: string;
  onSurface: string;
  onSurfaceVariant: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  headerGradient: string;
  heroStart: string;
  heroEnd: string;
  onHero: string;
  onHeroVariant: string;
  /** A second data color on the hero gradient. Not for text. */
  heroAccent: string;
  /** Translucent fill of a button on the hero gradient. */
  heroControl: string;
  /** Translucent fill of a badge or chip on the hero gradient. */
  heroContainer: string;
  /** Translucent track of a ring or bar on the hero gradient. */
  heroTrack: string;
  sos: string;
  onSos: string;
  warning: string;
  warningContainer: string;
  info: string;
  infoContainer: string;
  error: string;
  scrim: string;
}

export type ColorToken = keyof Palette;
export type ColorScheme = "light" | "dark";

/** The hero gradient is dark in both themes, so its content has one set of colors. */
const HERO_CONTENT_COLORS = {
  onHero: "#FFFFFF",
  onHeroVariant: "#DDF5F0",
  heroAccent: "#9FE8D9",
  heroControl: "#FFFFFF1C",
  heroContainer: "#00000038",
  heroTrack: "#FFFFFF38",
} as const;

export const Palettes = {
  light: {
    background: "#F4F8F7",
    surface: "#FFFFFF",
    surfaceVariant: "#E7F0EE",
    outline: "#D3E0DD",
    onSurface: "#14231F",
    onSurfaceVariant: "#4B615C",
    primary: "#0B6E62",
    onPrimary: "#FFFFFF",
    primaryContainer: "#DCF0EB",
    headerGradient: "#BFE3DA",
    heroStart: "#0C7366",
    heroEnd: "#084A45",
    ...HERO_CONTENT_COLORS,
    sos: "#B8431F",
    onSos: "#FFFFFF",
    warning: "#7A5200",
    warningContainer: "#FBEFD3",
    info: "#3A55A4",
    infoContainer: "#E4EAFB",
    error: "#B3261E",
    scrim: "#00000099",
  },
  dark: {
    background: "#0D1716",
    surface: "#182624",
    surfaceVariant: "#213331",
    outline: "#2E4441",
    onSurface: "#E8F3F0",
    onSurfaceVariant: "#A9C0BB",
    primary: "#6FD3C0",
    onPrimary: "#06231E",
    primaryContainer: "#1A3C36",
    headerGradient: "#17413A",
    heroStart: "#12655A",
    heroEnd: "#0B3F3B",
    ...HERO_CONTENT_COLORS,
    sos: "#FFA184",
    onSos: "#35120A",
    warning: "#F0C674",
    warningContainer: "#3A3018",
    info: "#AEC0FA",
    infoContainer: "#232E4D",
    error: "#FFB4AB",
    scrim: "#00000099",
  },
} as const satisfies Record<ColorScheme, Palette>;
