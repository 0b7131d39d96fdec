import type { ReactNode } from "react";
import { Column, Text } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { LogButtonRow } from "./LogButtonRow";
import { TodayBadge, TodayCount } from "./Today";
import { TodayMark } from "./TodayMark";

export function QuitControls(): ReactNode {
  const isQuitDay = useAppData((data) => data.summary.today.status === "quitDay");
  return (
    <>
      <TodayMark isPrimary />
      {isQuitDay && (
        <Text variant="label" color="onHero">
          {t("home.quitDay")}
        </Text>
      )}
      <LogButtonRow>
        <Column gap="none" fill alignStart>
          <TodayCount />
          <TodayBadge />
        </Column>
      </LogButtonRow>
    </>
  );
}
