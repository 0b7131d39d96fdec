import { router } from "expo-router";
import type { ReactNode } from "react";
import { ChipGroup, ErrorMessage } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useAppContext } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { showToast } from "@/store/overlayActions";
import { savePreferences } from "@/store/preferenceActions";

const REASON_ICONS = {
  health: "heartPulse",
  family: "users",
  money: "piggyBank",
  freedom: "wind",
  custom: "pencil",
} as const;

type ReasonName = keyof typeof REASON_ICONS;

/** Stores a suggested reason in one tap, or opens the form for the user's own. */
export function ReasonPicker(): ReactNode {
  const context = useAppContext();
  const save = useAction(savePreferences);

  const selectReason = async (name: ReasonName): Promise<void> => {
    if (name === "custom") return router.navigate("/plan");
    const quitReason = t(`home.reason.texts.${name}`);
    if (await save.run({ quitReason })) showToast(context, t("home.reason.saved", { reason: quitReason }));
  };
  return (
    <>
      <ChipGroup
        label={t("home.reason.title")}
        options={(Object.keys(REASON_ICONS) as ReasonName[]).map((name) => ({
          value: name,
          icon: REASON_ICONS[name],
          label: t(`home.reason.labels.${name}`),
        }))}
        value={null}
        onSelect={selectReason}
      />
      <ErrorMessage message={save.error} />
    </>
  );
}
