import { useState, type ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { FormScreen } from "@/components/ui/form";
import type { ProfileChange } from "@/domain/profileChange";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { changeProfile, previewProfileChange } from "@/store/profileActions";
import { ChangeDialog, type ChangedFigures } from "./ChangeDialog";

interface ProfileChangeScreenProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  canSave?: boolean;
  /** Receives valid values only. */
  buildChange(values: Values): ProfileChange;
  children: ReactNode;
}

/** A form whose change is confirmed first if it alters the streak or Saved. */
export function ProfileChangeScreen<Values extends FieldValues>({
  buildChange,
  children,
  ...props
}: ProfileChangeScreenProps<Values>): ReactNode {
  const data = useAppData((current) => current);
  const save = useAction(changeProfile, { repeat: "once" });
  const [unconfirmed, setUnconfirmed] = useState<{ change: ProfileChange; after: ChangedFigures } | null>(null);

  const handleSave = (values: Values): void => {
    const change = buildChange(values);
    const after = previewProfileChange(data, change);
    const figures = ["streakDays", "saved", "smokeFreeDays"] as const;
    if (figures.some((figure) => after[figure] !== data.summary[figure])) setUnconfirmed({ change, after });
    else void save.run(change);
  };

  return (
    <FormScreen {...props} action={save} onSave={handleSave}>
      {children}
      {unconfirmed && (
        <ChangeDialog
          after={unconfirmed.after}
          action={save}
          onConfirm={() => save.run(unconfirmed.change)}
          onCancel={() => setUnconfirmed(null)}
        />
      )}
    </FormScreen>
  );
}
