import type { Trigger } from "./model";

export interface Milestone {
  key: string;
  offsetMinutes: number;
  /** `offsetMinutes` in words, such as "20 minutes". */
  offsetLabel: string;
  title: string;
  body: string;
}

export interface Tip {
  id: string;
  /** Null for a tip that suits any trigger. */
  trigger: Trigger | null;
  /** True for advice that cannot be followed during a craving. */
  isPlanning: boolean;
  text: string;
  /** Replaces `text` for a user who has not quit. */
  reduceText?: string;
}

export interface Quitline {
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string;
  name: string;
  /** The number as printed; dialling uses its digits. */
  phoneNumber: string;
  note: string | null;
}
