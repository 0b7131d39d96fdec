import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { Palettes, type ColorScheme, type Palette } from "@/constants/colors";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: Palettes[scheme] };
}

/** Returns a hook for a style sheet that is built once per color scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (scheme: ColorScheme): Styles =>
    (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(Palettes[scheme])));
  return function useStyles() {
    return getStyles(use(ColorSchemeContext));
  };
}
