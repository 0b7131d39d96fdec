import type { ReactNode, Ref } from "react";
import { FlatList, Platform, ScrollView, type FlatListProps, type ScrollViewProps } from "react-native";

const SCROLL_DEFAULTS: ScrollViewProps = {
  keyboardShouldPersistTaps: "handled",
  // Lets a keyboard scroll a region that has no focusable child.
  tabIndex: Platform.OS === "web" ? 0 : undefined,
};

export type ScrollAreaProps = ScrollViewProps & { ref?: Ref<ScrollView> };

export function ScrollArea(props: ScrollAreaProps): ReactNode {
  return <ScrollView {...SCROLL_DEFAULTS} {...props} />;
}

export type VirtualListProps<Item> = FlatListProps<Item> & { ref?: Ref<FlatList<Item>> };

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return <FlatList {...SCROLL_DEFAULTS} windowSize={5} {...props} />;
}
