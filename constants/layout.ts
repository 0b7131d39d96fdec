export const Spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingStep = keyof typeof Spacing;

export const Radius = { control: 12, card: 16, hero: 20, sheet: 24, pill: 999 } as const;

export const Size = { touchTarget: 44, control: 48, listRow: 56, maxContentWidth: 480 } as const;

export const Shadow = { floating: "0 3px 8px #00000033" } as const;

export const DurationMs = { sheet: 200, progress: 450, confetti: 1800, toast: 4500, quickTriggers: 8000 } as const;
