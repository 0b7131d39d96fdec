import { router } from "expo-router";
import type { ReactNode } from "react";
import { Icon, ListRow } from "@/components/ui";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import type { ShieldAttempt } from "@/types/model";

/** Shows the reflection or draft of `attempt`. The draft of an open offer continues on the shield screen. */
export function ReflectionRow({ attempt }: { attempt: ShieldAttempt }): ReactNode {
  const { slipDate, reflection, reflectionDraft } = attempt;
  const isOpenDraft = useAppData(({ summary }) => !reflection && summary.shieldableDates.includes(slipDate));
  return (
    <ListRow
      testID="reflection-row"
      icon="notebookPen"
      tone="info"
      title={t(reflection ? "shield.reflection.savedTitle" : "shield.reflection.draftTitle")}
      detail={reflection || reflectionDraft}
      trailing={<Icon name="pencil" size={18} />}
      onPress={() => router.navigate(isOpenDraft ? `/shield/${slipDate}` : `/reflection/${slipDate}`)}
    />
  );
}
