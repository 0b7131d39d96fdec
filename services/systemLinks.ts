import { clearInitialURL, getLinkingURL } from "expo-linking";
import { findLinkedTab } from "@/domain/links";

/**
 * Returns the link that the router should open, or null for none.
 *
 * On Android, expo-router asks React Native for the launch link and gives up after 150 ms, and React Native drops a
 * link that reaches a restored activity before JavaScript runs. expo-linking keeps the latest link in both cases.
 * It is cleared once used, so that a recreated activity or a restarted runtime does not open it again.
 */
export function resolveSystemLink({ path, initial }: { path: string; initial: boolean }): string | null {
  const link = (initial && getLinkingURL()) || path;
  clearInitialURL();
  // The router would close edited forms to show a tab, so `useExternalNavigation` opens those links.
  return !initial && findLinkedTab(link) ? null : link;
}
