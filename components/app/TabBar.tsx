import type { BottomTabBarProps } from "expo-router/js-tabs";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { ReadyCountBadge } from "@/components/recovery/ReadyCountBadge";
import { SosButton } from "@/components/sos/SosButton";
import { Icon, Row, Text, Touchable } from "@/components/ui";
import { SheetUnderlay } from "@/components/ui/sheet/SheetUnderlay";
import { t } from "@/i18n";
import { useStyles } from "./TabBar.styles";

const TABS = [
  { id: "home", routeName: "index", icon: "house" },
  { id: "goals", routeName: "goals", icon: "piggyBank" },
  { id: "stats", routeName: "stats", icon: "chartColumn" },
  { id: "recovery", routeName: "recovery", icon: "heartPulse" },
  { id: "settings", routeName: "settings", icon: "settings" },
] as const;

interface TabButtonProps extends Pick<BottomTabBarProps, "navigation"> {
  tab: (typeof TABS)[number];
  isSelected: boolean;
}

const TabButton = memo(function TabButton({ tab, isSelected, navigation }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? "primary" : "onSurfaceVariant";
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      testID={`tab-${tab.id}`}
      style={styles.tab}
      onPress={() => navigation.navigate(tab.routeName)}
    >
      <View collapsable={false} style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={tab.icon} size={22} color={color} />
      </View>
      <Text variant="columnLabel" color={color}>
        {t(`common.tabs.${tab.id}`)}
      </Text>
      {tab.id === "recovery" && <ReadyCountBadge />}
    </Touchable>
  );
});

const SosDock = memo(function SosDock(): ReactNode {
  return (
    <View style={useStyles().dock}>
      <SosButton />
    </View>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <SheetUnderlay role="navigation" aria-label={t("common.navigation")}>
      <SosDock />
      <Row role="tablist" gap="none" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.id}
            tab={tab}
            navigation={navigation}
            isSelected={state.routes[state.index].name === tab.routeName}
          />
        ))}
      </Row>
    </SheetUnderlay>
  );
}
