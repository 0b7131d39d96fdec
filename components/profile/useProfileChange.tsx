import { useState, type ReactNode } from "react";
import { getNow, toLocalDate } from "@/domain/calendar";
import { getChangeEffects, type ChangeEffects } from "@/domain/changeEffects";
import { findClockConflict, type ClockConflict } from "@/domain/clockConflict";
import type { ProfileChange } from "@/domain/profileChange";
import { useAction, type ActionState } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import type { AppContext } from "@/store/appContext";
import { changeProfile, previewProfileChange } from "@/store/profileActions";
import type { Summary } from "@/types/history";
import type { Instant } from "@/types/model";
import { ChangeDialog } from "./ChangeDialog";
import { describeEffects } from "./changeLabels";
import { ClockConflictDialog } from "./ClockConflictDialog";

/** Builds a change that applies at `now`. */
type ChangeFactory = (now: Instant) => ProfileChange;

interface Review {
  change: ProfileChange;
  effectiveAt?: Instant;
  before: Summary;
  after: Summary;
  effects: ChangeEffects;
}

interface ProfileChangeFlow {
  action: ActionState;
  requestChange(createChange: ChangeFactory): void;
  /** The open dialog, which the caller renders. */
  dialog: ReactNode;
}

async function reviewChange(context: AppContext, createChange: ChangeFactory, effectiveAt?: Instant): Promise<Review> {
  const now = effectiveAt ?? getNow();
  const change = createChange(now);
  const { before, after } = await previewProfileChange(context, change, now);
  return {
    change,
    effectiveAt,
    before: before.summary,
    after: after.summary,
    effects: getChangeEffects(before, after, now),
  };
}

/** Saves a profile change, after asking about a conflicting clock and confirming whatever the change alters. */
export function useProfileChange(): ProfileChangeFlow {
  const history = useAppData((data) => data.history);
  const preview = useAction(reviewChange);
  const save = useAction(changeProfile, { repeat: "once" });
  const [step, setStep] = useState<Review | { conflict: ClockConflict; createChange: ChangeFactory } | null>(null);
  const closeDialog = (): void => setStep(null);

  const startReview = async (createChange: ChangeFactory, effectiveAt?: Instant): Promise<void> => {
    closeDialog();
    const review = (await preview.run(createChange, effectiveAt))?.value;
    if (!review) return;
    if (review.effects.altersTotals || describeEffects(review.effects).length > 0) setStep(review);
    else await save.run(review.change, effectiveAt);
  };

  const requestChange = (createChange: ChangeFactory): void => {
    const conflict = findClockConflict(history, toLocalDate(getNow()));
    if (conflict) setStep({ conflict, createChange });
    else void startReview(createChange);
  };

  const dialog =
    step &&
    ("conflict" in step ? (
      <ClockConflictDialog
        conflict={step.conflict}
        onConfirm={(effectiveAt) => startReview(step.createChange, effectiveAt)}
        onCancel={closeDialog}
      />
    ) : (
      <ChangeDialog
        before={step.before}
        after={step.after}
        effects={step.effects}
        action={save}
        onConfirm={() => save.run(step.change, step.effectiveAt)}
        onCancel={closeDialog}
      />
    ));
  return { action: preview.error ? preview : save, requestChange, dialog };
}
