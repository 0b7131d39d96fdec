import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { NotFoundScreen } from "@/components/app/NotFoundScreen";
import { FormScreen } from "@/components/ui/form";
import { findReflectionAttempt } from "@/domain/dayTimeline";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { saveShieldProgress } from "@/store/shieldActions";
import { ReflectionField } from "./ReflectionField";

export function ReflectionScreen({ slipDate }: { slipDate: string }): ReactNode {
  const attempt = useAppData(({ history }) => findReflectionAttempt(history.shieldAttempts, slipDate));
  const save = useAction(saveShieldProgress, { repeat: "once" });
  const reflection = attempt?.reflection || (attempt?.reflectionDraft ?? "");
  const form = useForm({ mode: "onChange", defaultValues: { reflection } });
  if (!attempt) return <NotFoundScreen />;
  return (
    <FormScreen
      title={t("shield.reflection.savedTitle")}
      form={form}
      action={save}
      onSave={(values) => save.run(slipDate, values)}
    >
      <ReflectionField />
    </FormScreen>
  );
}
