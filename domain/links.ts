const TAB_ROUTES = ["/", "/goals", "/stats", "/recovery", "/settings"] as const;
export type TabRoute = (typeof TAB_ROUTES)[number];

/** Returns the route of a `quitapp://` link without its query, or null for any other URL. */
export function getLinkRoute(url: string): string | null {
  const match = /^quitapp:\/*([^?#]*?)\/?(?:[?#]|$)/.exec(url);
  return match && `/${match[1]}`;
}

export function findLinkedTab(url: string): TabRoute | undefined {
  return TAB_ROUTES.find((route) => route === getLinkRoute(url));
}
