export interface TypeStyle {
  size: number;
  /** Omitted by a style that is nested in another, because Android gives a line only one height. */
  lineHeight?: number;
  weight: "400" | "500" | "600" | "700";
  /** The largest system text scale that the style follows. */
  maxScale: number;
}

export const TypeScale = {
  hero: { size: 52, lineHeight: 58, weight: "700", maxScale: 1.2 },
  display: { size: 40, lineHeight: 46, weight: "700", maxScale: 1.2 },
  figure: { size: 28, lineHeight: 34, weight: "700", maxScale: 1.3 },
  heading: { size: 22, lineHeight: 28, weight: "700", maxScale: 1.6 },
  lead: { size: 20, lineHeight: 26, weight: "500", maxScale: 1.6 },
  title: { size: 18, lineHeight: 24, weight: "500", maxScale: 2 },
  subheading: { size: 16, lineHeight: 22, weight: "700", maxScale: 2 },
  body: { size: 16, lineHeight: 22, weight: "400", maxScale: 2 },
  strong: { size: 16, lineHeight: 22, weight: "500", maxScale: 2 },
  unit: { size: 16, weight: "500", maxScale: 1.5 },
  label: { size: 14, lineHeight: 20, weight: "500", maxScale: 2 },
  detail: { size: 14, lineHeight: 20, weight: "400", maxScale: 2 },
  caption: { size: 13, lineHeight: 18, weight: "400", maxScale: 2 },
  captionStrong: { size: 13, lineHeight: 18, weight: "500", maxScale: 2 },
  badge: { size: 12, lineHeight: 16, weight: "500", maxScale: 2 },
  // These two sit in shapes of fixed size.
  dialLabel: { size: 12, lineHeight: 16, weight: "500", maxScale: 1 },
  dial: { size: 20, lineHeight: 24, weight: "700", maxScale: 1 },
  // These two sit in rows of five or seven equal columns, which cannot widen.
  columnValue: { size: 16, lineHeight: 20, weight: "600", maxScale: 1.5 },
  columnLabel: { size: 12, lineHeight: 16, weight: "500", maxScale: 1.2 },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TypeScale;
