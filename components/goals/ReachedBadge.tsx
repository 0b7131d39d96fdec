import type { ReactNode } from "react";
import { Badge, Text } from "@/components/ui";
import { t } from "@/i18n";

export function ReachedBadge({ percentTestID }: { percentTestID?: string }): ReactNode {
  const label = (
    <>
      {t("goals.status.reached")} ·{" "}
      <Text variant="badge" color="primary" testID={percentTestID}>
        {t("common.percent", { percent: 100 })}
      </Text>
    </>
  );
  return <Badge icon="trophy" label={label} />;
}
