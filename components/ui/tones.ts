import type { ColorToken } from "@/constants/colors";

/** Foreground and background pairs for tinted surfaces. */
export const TONES = {
  neutral: { foreground: "onSurfaceVariant", background: "surfaceVariant" },
  primary: { foreground: "primary", background: "primaryContainer" },
  warning: { foreground: "warning", background: "warningContainer" },
  info: { foreground: "info", background: "infoContainer" },
  error: { foreground: "error", background: "surfaceVariant" },
  solid: { foreground: "onPrimary", background: "primary" },
  surface: { foreground: "primary", background: "surface" },
  hero: { foreground: "onHero", background: "heroContainer" },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof TONES;
