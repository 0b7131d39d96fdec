/** The words that select each icon, in singular form. A few are in other languages, because users name goals freely. */
const KEYWORDS_BY_ICON = {
  gift: "gift present treat birthday christmas surprise flower wedding anniversary ring perfume toy geschenk regalo cadeau",
  plane:
    "trip holiday vacation travel flight weekend away getaway beach cruise hotel abroad honeymoon urlaub reise viaje voyage",
  ticket: "ticket cinema movie film concert gig theatre theater festival show match museum zoo spa day kino cine",
  utensils: "dinner lunch brunch breakfast meal restaurant food pizza sushi takeaway cake cooking",
  headphones: "headphone earphone earbud airpod headset speaker music vinyl guitar piano",
  smartphone: "phone smartphone iphone mobile tablet ipad smartwatch handy",
  laptop: "laptop computer macbook pc monitor tv television",
  gamepad: "game gaming console playstation ps5 xbox nintendo controller",
  camera: "camera lens photo photography drone kamera",
  book: "book novel kindle course lesson class study school college buch libro livre",
  shirt: "clothes shirt dress jacket coat jeans shoe boot sneaker suit outfit wardrobe",
  dumbbell: "gym fitness workout trainer running yoga sport weight swimming",
  bike: "bike bicycle ebike cycling scooter fahrrad bici bicicleta vélo",
  car: "car van driving motorbike motorcycle tyre tire auto coche voiture",
  house: "house home flat apartment rent mortgage deposit sofa couch furniture kitchen garden bed haus casa maison",
  piggyBank: "emergency debt",
} as const;

export type GoalIcon = keyof typeof KEYWORDS_BY_ICON;

export const GOAL_ICONS = Object.keys(KEYWORDS_BY_ICON) as GoalIcon[];

const DEFAULT_ICON: GoalIcon = "piggyBank";

const ICON_BY_KEYWORD = new Map(
  GOAL_ICONS.flatMap((icon) => KEYWORDS_BY_ICON[icon].split(" ").map((keyword) => [keyword, icon]))
);

/** Returns the icon of the last keyword, which is the head of an English noun phrase: "gaming laptop". */
function findPhraseIcon(phrase: string): GoalIcon | undefined {
  return phrase
    .split(/[\s.,:;!?&/()'"-]+/)
    .flatMap((word) => ICON_BY_KEYWORD.get(word) ?? ICON_BY_KEYWORD.get(word.replace(/s$/, "")) ?? [])
    .at(-1);
}

/** Prepositions separate the phrases of `name`, and the first phrase with a keyword decides: "tickets for the game". */
function inferGoalIcon(name: string): GoalIcon {
  const phrases = name.toLowerCase().split(/ (?:for|with|to|in|at|on) /);
  return phrases.map(findPhraseIcon).find(Boolean) ?? DEFAULT_ICON;
}

/** Returns `icon` when it is a goal icon, and otherwise the one inferred from `name`. */
export function getGoalIcon({ name, icon }: { name: string; icon?: string | null }): GoalIcon {
  return GOAL_ICONS.find((candidate) => candidate === icon) ?? inferGoalIcon(name);
}
