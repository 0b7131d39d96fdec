import { router } from "expo-router";
import type { ReactNode } from "react";
import { Card, ListRow } from "@/components/ui";
import { t } from "@/i18n";
import { useMisdatedRecords } from "./useMisdatedRecords";

/** Links to the records whose dates disagree with the device's. Renders nothing without any. */
export function FutureEntriesCard(): ReactNode {
  return (
    useMisdatedRecords() && (
      <Card list>
        <ListRow
          icon="calendarClock"
          tone="warning"
          title={t("misdated.title")}
          detail={t("misdated.linkDetail")}
          testID="misdated-open"
          onPress={() => router.navigate("/misdated")}
        />
      </Card>
    )
  );
}
