import type * as Model from "@/types/model";
import { Repository } from "./repository";

const scalar = "scalar";
const boolean = "boolean";

export const repositories = {
  profile: new Repository<Model.Profile>({
    name: "profile",
    columns: {
      id: scalar,
      currency: scalar,
      theme: scalar,
      remindersOn: boolean,
      reminderTime: scalar,
      quitReason: scalar,
      quitlineRegion: scalar,
      createdAt: scalar,
    },
  }),
  deviceState: new Repository<Model.DeviceState>({
    name: "deviceState",
    columns: {
      id: scalar,
      widgetToken: scalar,
      lastExportAt: scalar,
      provisionalOpenedDate: scalar,
      activeCravingId: scalar,
      cravingUpdatedAt: scalar,
      timerEndsAt: scalar,
      timerRound: scalar,
      isWalking: boolean,
      episodeCount: scalar,
    },
  }),
  trackingPeriods: new Repository<Model.TrackingPeriod>({
    name: "trackingPeriods",
    columns: {
      id: scalar,
      sequence: scalar,
      mode: scalar,
      startAt: scalar,
      startDate: scalar,
      endDate: scalar,
      enteredDate: scalar,
      creditTime: scalar,
    },
  }),
  priceRevisions: new Repository<Model.PriceRevision>({
    name: "priceRevisions",
    columns: { effectiveDate: scalar, effectiveAt: scalar, baselinePerDay: scalar, perPack: scalar, packPrice: scalar },
  }),
  targetRevisions: new Repository<Model.TargetRevision>({
    name: "targetRevisions",
    columns: { effectiveDate: scalar, dailyTarget: scalar },
  }),
  cigaretteLogs: new Repository<Model.CigaretteLog>({
    name: "cigaretteLogs",
    columns: {
      id: scalar,
      at: scalar,
      localDate: scalar,
      quantity: scalar,
      isEstimate: boolean,
      trigger: scalar,
      note: scalar,
      pricePerCig: scalar,
      createdAt: scalar,
    },
  }),
  dayMarks: new Repository<Model.DayMark>({
    name: "dayMarks",
    columns: { date: scalar, status: scalar, enteredDate: scalar },
  }),
  openedRanges: new Repository<Model.DateRange>({
    name: "openedRanges",
    columns: { firstDate: scalar, lastDate: scalar },
  }),
  shieldAttempts: new Repository<Model.ShieldAttempt>({
    name: "shieldAttempts",
    columns: {
      id: scalar,
      slipDate: scalar,
      startedAt: scalar,
      breathingSeconds: scalar,
      breathingDone: boolean,
      walkDone: boolean,
      reflection: scalar,
      reflectionDraft: scalar,
      completedDate: scalar,
    },
  }),
  savingsGoals: new Repository<Model.SavingsGoal>({
    name: "savingsGoals",
    columns: {
      id: scalar,
      name: scalar,
      target: scalar,
      icon: scalar,
      createdAt: scalar,
      changedAt: scalar,
      reachedAt: scalar,
      purchasedAt: scalar,
      celebratedAt: scalar,
      deletedAt: scalar,
      sortOrder: scalar,
    },
  }),
  cravingEvents: new Repository<Model.CravingEvent>({
    name: "cravingEvents",
    columns: {
      id: scalar,
      at: scalar,
      localDate: scalar,
      localHour: scalar,
      toolUsed: scalar,
      smoked: boolean,
      trigger: scalar,
      intensityBefore: scalar,
      intensityAfter: scalar,
      endedAt: scalar,
      waitedSeconds: scalar,
      wasStillStrong: boolean,
      logId: scalar,
    },
  }),
  milestoneChecks: new Repository<Model.MilestoneCheck>({
    name: "milestoneChecks",
    columns: { key: scalar, checkedAt: scalar },
  }),
  copingPlans: new Repository<Model.CopingPlan>({ name: "copingPlans", columns: { trigger: scalar, text: scalar } }),
  tipStates: new Repository<Model.TipState>({
    name: "tipStates",
    columns: { tipId: scalar, shown: boolean, helpful: boolean },
  }),
  promptDismissals: new Repository<Model.PromptDismissal>({
    name: "promptDismissals",
    columns: { key: scalar, date: scalar },
  }),
  // Append-only, so `productId` need not be unique.
  tipPurchases: new Repository<Model.TipPurchase>({
    name: "tipPurchases",
    columns: { productId: scalar, at: scalar, state: scalar },
  }),
};
