import { t } from "../index";

test.each([
  ["Bike & <helmet>", "Bike & <helmet>"],
  ["دراجة", "\u200e\u2068دراجة\u2069"],
  ["אופניים 2", "\u200e\u2068אופניים 2\u2069"],
])("the interpolated name %j is isolated only if it has right-to-left text", (name, expected) => {
  expect(t("notifications.goalDate.body", { name })).toContain(` ${expected}.`);
});
