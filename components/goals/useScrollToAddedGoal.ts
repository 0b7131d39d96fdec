import { useEffect, useRef, type RefObject } from "react";
import type { FlatList, FlatListProps } from "react-native";
import type { GoalProgress } from "@/domain/goalFunding";

/** Long enough for the list to render and measure one more batch of rows. */
const LAYOUT_DELAY_MS = 100;

interface ScrollProps extends Pick<FlatListProps<GoalProgress>, "onScrollToIndexFailed"> {
  ref: RefObject<FlatList<GoalProgress> | null>;
}

/** Returns the props with which a list of `rows` scrolls to a row that has just been added. */
export function useScrollToAddedGoal(rows: GoalProgress[]): ScrollProps {
  const list = useRef<FlatList<GoalProgress>>(null);
  const rowIds = useRef(rows.map(({ goal }) => goal.id));
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scheduleScroll = (goalId: string): void => {
    clearTimeout(timeout.current);
    timeout.current = setTimeout(() => {
      const index = rowIds.current.indexOf(goalId);
      if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.6, animated: false });
    }, LAYOUT_DELAY_MS);
  };

  useEffect(() => {
    const previousIds = new Set(rowIds.current);
    rowIds.current = rows.map(({ goal }) => goal.id);
    const addedIds = rowIds.current.filter((id) => !previousIds.has(id));
    if (addedIds.length === 1) scheduleScroll(addedIds[0]);
  }, [rows]);

  return {
    ref: list,
    // A row beyond the rendered window has no layout. Scrolling to the end of that window renders the next batch.
    onScrollToIndexFailed: ({ index }) => {
      list.current?.scrollToEnd({ animated: false });
      scheduleScroll(rowIds.current[index]);
    },
  };
}
