/** SVG paths of the app's mark, on a 100 × 100 canvas. */
export const LogoPaths = {
  flame: "M55 4C55 24 80 34 80 61A30 30 0 0 1 20 61C20 47 27 40 32 30C35 35 37 38 41 40C39 26 44 12 55 4Z",
  veins: "M46 98C46 78 50 62 58 44M48.5 76L64 65M50.5 66L39 57",
} as const;
