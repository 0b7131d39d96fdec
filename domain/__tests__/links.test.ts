import { findLinkedTab, getLinkRoute } from "../links";

test.each([
  ["quitapp://", "/", "/"],
  ["quitapp:///goals/?source=shortcut", "/goals", "/goals"],
  ["quitapp://sos#top", "/sos", undefined],
  ["quitapp://goal/1", "/goal/1", undefined],
  ["https://example.com/goals", null, undefined],
])("%s has the route %s and the tab %s", (url, expectedRoute, expectedTab) => {
  expect([getLinkRoute(url), findLinkedTab(url)]).toEqual([expectedRoute, expectedTab]);
});
