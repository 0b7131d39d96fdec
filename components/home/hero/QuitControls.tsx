import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column, Text } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import { LogButtonRow } from "./LogButtonRow";
import { TodayBadge, TodayCount } from "./Today";
import { TodayMark } from "./TodayMark";

export function QuitControls(): ReactNode {
  const { t } = useTranslation();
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
