import type { ReactNode } from "react";
import { PromptCard } from "@/components/ui";
import { useToday } from "@/hooks/useAppState";
import { t } from "@/i18n";
import type { ShieldDenial } from "@/types/history";
import type { LocalDate } from "@/types/model";
import { describeShieldDenial } from "./shieldLabels";

interface ShieldDenialCardProps {
  date: LocalDate;
  denial: ShieldDenial;
  onDismiss?: () => void;
  testID?: string;
}

/** Says why the slip on `date` has no shield offer. */
export function ShieldDenialCard({ date, denial, ...props }: ShieldDenialCardProps): ReactNode {
  const title = t(date === useToday() ? "shield.denialTitle" : "shield.denialTitlePast");
  return <PromptCard icon="heart" tone="warning" title={title} body={describeShieldDenial(denial)} {...props} />;
}
