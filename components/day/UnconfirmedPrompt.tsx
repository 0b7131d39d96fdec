import type { ReactNode } from "react";
import { useAppData } from "@/hooks/useAppState";
import { QuitQuestion } from "./QuitQuestion";
import { ReduceQuestion } from "./ReduceQuestion";

/** Asks the first open question about unconfirmed days. */
export function UnconfirmedPrompt({ testID = "unconfirmed-prompt" }: { testID?: string }): ReactNode {
  const question = useAppData((data) => data.summary.dayQuestions.at(0));
  if (!question) return null;
  const Question = question.mode === "quit" ? QuitQuestion : ReduceQuestion;
  return <Question key={question.dates[0]} dates={question.dates} testID={testID} />;
}
