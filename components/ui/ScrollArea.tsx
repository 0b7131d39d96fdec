import type { ReactNode } from "react";
import { FlatList, Platform, ScrollView, type FlatListProps, type ScrollViewProps } from "react-native";

const SCROLL_DEFAULTS: ScrollViewProps = {
  keyboardShouldPersistTaps: "handled",
  // Lets a keyboard scroll a region that has no focusable child.
  tabIndex: Platform.OS === "web" ? 0 : undefined,
};

export function ScrollArea(props: ScrollViewProps): ReactNode {
  return <ScrollView {...SCROLL_DEFAULTS} {...props} />;
}

export function VirtualList<Item>(props: FlatListProps<Item>): ReactNode {
  return <FlatList {...SCROLL_DEFAULTS} windowSize={5} {...props} />;
}
