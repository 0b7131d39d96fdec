import { useMemo } from "react";
import { findMisdatedRecords, type MisdatedRecords } from "@/domain/misdatedRecords";
import { useAppData, useToday } from "@/hooks/useAppState";

export function useMisdatedRecords(): MisdatedRecords | null {
  const history = useAppData((data) => data.history);
  const today = useToday();
  return useMemo(() => findMisdatedRecords(history, today), [history, today]);
}
