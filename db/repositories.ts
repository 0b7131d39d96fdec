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
      createdAt: scalar,
    },
  }),
  deviceState: new Repository<Model.DeviceState>({
    name: "deviceState",
    columns: {
      id: scalar,
      widgetToken: scalar,
      lastOpenedDate: scalar,
      absenceFirstDate: scalar,
      absenceLastDate: scalar,
      dismissedSlipRunDate: scalar,
      activeCravingId: scalar,
      cravingUpdatedAt: scalar,
      timerEndsAt: scalar,
      timerRound: scalar,
    },
  }),
  trackingPeriods: new Repository<Model.TrackingPeriod>({
    name: "trackingPeriods",
    columns: { id: scalar, mode: scalar, startAt: scalar, startDate: scalar, endDate: scalar },
  }),
  profileRevisions: new Repository<Model.ProfileRevision>({
    name: "profileRevisions",
    columns: { effectiveDate: scalar, baselinePerDay: scalar, perPack: scalar, packPrice: scalar, dailyTarget: scalar },
  }),
  cigaretteLogs: new Repository<Model.CigaretteLog>({
    name: "cigaretteLogs",
    columns: {
      id: scalar,
      at: scalar,
      localDate: scalar,
      trigger: scalar,
      note: scalar,
      pricePerCig: scalar,
      createdAt: scalar,
    },
  }),
  dayMarks: new Repository<Model.DayMark>({ name: "dayMarks", columns: { date: scalar } }),
  shieldAttempts: new Repository<Model.ShieldAttempt>({
    name: "shieldAttempts",
    columns: {
      id: scalar,
      slipDate: scalar,
      startedAt: scalar,
      breathingDone: boolean,
      walkDone: boolean,
      reflection: scalar,
      completedDate: scalar,
    },
  }),
  savingsGoals: new Repository<Model.SavingsGoal>({
    name: "savingsGoals",
    columns: {
      id: scalar,
      name: scalar,
      target: scalar,
      createdAt: scalar,
      reachedAt: scalar,
      purchasedAt: scalar,
      celebratedAt: scalar,
      sortOrder: scalar,
    },
  }),
  cravingEvents: new Repository<Model.CravingEvent>({
    name: "cravingEvents",
    columns: {
      id: scalar,
      at: scalar,
      localHour: scalar,
      toolUsed: scalar,
      smoked: boolean,
      trigger: scalar,
      intensityBefore: scalar,
      intensityAfter: scalar,
      endedAt: scalar,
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
  // Append-only, so `productId` need not be unique.
  tipPurchases: new Repository<Model.TipPurchase>({
    name: "tipPurchases",
    columns: { productId: scalar, at: scalar, state: scalar },
  }),
};
