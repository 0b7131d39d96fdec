import type { ReactNode } from "react";
import { Button, ErrorMessage, PromptCard } from "@/components/ui";
import { combineDateAndTime } from "@/domain/calendar";
import { findSetupOffer } from "@/domain/setupOffers";
import { useAction } from "@/hooks/useAction";
import { useAppContext, useAppData } from "@/hooks/useAppState";
import { useLiveData } from "@/hooks/useLiveData";
import { t } from "@/i18n";
import { formatTime } from "@/i18n/format";
import { areNotificationsBlocked, requestNotificationAccess } from "@/store/notificationAccess";
import { showToast } from "@/store/overlayActions";
import { dismissPrompts, savePreferences } from "@/store/preferenceActions";
import { ReasonPicker } from "./ReasonPicker";

interface OfferProps {
  untinted: boolean;
  onDismiss(): void;
}

function ReasonOffer(props: OfferProps): ReactNode {
  return (
    <PromptCard
      icon="heart"
      title={t("home.reason.title")}
      body={t("home.reason.body")}
      testID="reason-offer"
      {...props}
    >
      <ReasonPicker />
    </PromptCard>
  );
}

function ReminderOffer(props: OfferProps): ReactNode {
  const context = useAppContext();
  const time = useAppData(({ summary, profile }) =>
    formatTime(combineDateAndTime(summary.today.date, profile.reminderTime))
  );
  const save = useAction(savePreferences);

  const enableReminders = async (): Promise<void> => {
    await requestNotificationAccess(context);
    if (!(await save.run({ remindersOn: true }))) return;
    if (areNotificationsBlocked(context.store.getState())) showToast(context, t("home.reminder.blocked"), "error");
    else showToast(context, t("home.reminder.saved", { time }));
    // The dismissal keeps the offer from returning if reminders are turned off again.
    props.onDismiss();
  };
  return (
    <PromptCard
      icon="bell"
      title={t("home.reminder.title")}
      body={t("home.reminder.body", { time })}
      testID="reminder-offer"
      {...props}
    >
      <Button label={t("home.reminder.accept")} onPress={enableReminders} />
      <ErrorMessage message={save.error} />
    </PromptCard>
  );
}

/** Offers a reason and then reminders. Renders nothing unless `hasPriority` matches that of the offer. */
export function SetupCard({ hasPriority }: { hasPriority: boolean }): ReactNode {
  const offer = useLiveData(findSetupOffer);
  const dismiss = useAction(dismissPrompts);
  if (offer?.hasPriority !== hasPriority) return null;

  const Offer = offer.name === "reasonOffer" ? ReasonOffer : ReminderOffer;
  return (
    <>
      <Offer untinted={!hasPriority} onDismiss={() => dismiss.run([offer.name])} />
      <ErrorMessage message={dismiss.error} />
    </>
  );
}
