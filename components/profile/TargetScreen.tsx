import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FormScreen } from "@/components/ui/form";
import { parseDailyTarget, type ApproachInput } from "@/domain/inputs";
import { getLatestTarget } from "@/domain/targets";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { ApproachFields } from "./ApproachFields";
import { useProfileChange } from "./useProfileChange";

export function TargetScreen(): ReactNode {
  const target = useAppData((data) => getLatestTarget(data.history.targets));
  const form = useForm<ApproachInput>({
    mode: "all",
    defaultValues: { mode: "reduce", quitDateTime: null, dailyTarget: String(target ?? "") },
  });
  const { action, requestChange, dialog } = useProfileChange();
  return (
    <FormScreen
      title={t("fields.dailyTarget")}
      form={form}
      action={action}
      onSave={(values) => requestChange(() => ({ type: "target", dailyTarget: parseDailyTarget(values.dailyTarget) }))}
    >
      <ApproachFields />
      {dialog}
    </FormScreen>
  );
}
