import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Text } from "@/components/ui";

export function ReachedBadge({ percentTestID }: { percentTestID?: string }): ReactNode {
  const { t } = useTranslation();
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
