import { useEffect, useState, type ReactNode } from "react";
import { Animated, Platform, useWindowDimensions, View } from "react-native";
import { HeroGradient, Icon, type IconName } from "@/components/ui";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useStyles } from "./Celebration.styles";

const MAX_ICON_COUNT = 3;
const SMALL_DIAMETER = 72;
const LARGE_DIAMETER = 156;
/** The largest share of the window's height that the large disc takes. */
const MAX_HEIGHT_SHARE = 0.185;

/** Up to three icons on overlapping discs, which spring to their size when they appear. */
export function Medallion({ icons, large }: { icons: IconName[]; large?: boolean }): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0.5));
  useEffect(() => {
    Animated.spring(scale, { toValue: 1, bounciness: 12, useNativeDriver: Platform.OS !== "web" }).start();
  }, [scale]);

  const diameter = large ? Math.min(LARGE_DIAMETER, height * MAX_HEIGHT_SHARE) : SMALL_DIAMETER;
  return (
    <Animated.View style={[styles.medallion, { transform: [{ scale }] }]}>
      {icons.slice(0, MAX_ICON_COUNT).map((icon, index) => (
        <View key={index} style={[styles.halo, index > 0 && styles.overlapped]}>
          <HeroGradient style={[styles.disc, { width: diameter, height: diameter }]}>
            <Icon name={icon} size={diameter * 0.46} color="onHero" />
          </HeroGradient>
        </View>
      ))}
    </Animated.View>
  );
}
