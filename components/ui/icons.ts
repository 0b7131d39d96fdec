import arrowDown from "@lucide/icons/icons/arrow-down";
import arrowLeft from "@lucide/icons/icons/arrow-left";
import arrowUp from "@lucide/icons/icons/arrow-up";
import bell from "@lucide/icons/icons/bell";
import bellOff from "@lucide/icons/icons/bell-off";
import bike from "@lucide/icons/icons/bike";
import book from "@lucide/icons/icons/book-open";
import calendarCheck from "@lucide/icons/icons/calendar-check";
import calendarClock from "@lucide/icons/icons/calendar-clock";
import calendarDays from "@lucide/icons/icons/calendar-days";
import camera from "@lucide/icons/icons/camera";
import car from "@lucide/icons/icons/car";
import chartColumn from "@lucide/icons/icons/chart-column";
import check from "@lucide/icons/icons/check";
import chevronDown from "@lucide/icons/icons/chevron-down";
import chevronLeft from "@lucide/icons/icons/chevron-left";
import chevronRight from "@lucide/icons/icons/chevron-right";
import chevronUp from "@lucide/icons/icons/chevron-up";
import cigarette from "@lucide/icons/icons/cigarette";
import cigaretteOff from "@lucide/icons/icons/cigarette-off";
import circleAlert from "@lucide/icons/icons/circle-exclamation-point";
import circleCheck from "@lucide/icons/icons/circle-check";
import circleDot from "@lucide/icons/icons/circle-dot";
import circleHelp from "@lucide/icons/icons/circle-question-mark";
import clock from "@lucide/icons/icons/clock";
import coffee from "@lucide/icons/icons/coffee";
import coins from "@lucide/icons/icons/coins";
import compass from "@lucide/icons/icons/compass";
import download from "@lucide/icons/icons/download";
import dumbbell from "@lucide/icons/icons/dumbbell";
import ellipsis from "@lucide/icons/icons/ellipsis";
import flag from "@lucide/icons/icons/flag";
import folder from "@lucide/icons/icons/folder";
import footprints from "@lucide/icons/icons/footprints";
import gamepad from "@lucide/icons/icons/gamepad-2";
import gauge from "@lucide/icons/icons/gauge";
import gift from "@lucide/icons/icons/gift";
import globe from "@lucide/icons/icons/globe";
import headphones from "@lucide/icons/icons/headphones";
import heart from "@lucide/icons/icons/heart";
import heartPulse from "@lucide/icons/icons/heart-pulse";
import hourglass from "@lucide/icons/icons/hourglass";
import house from "@lucide/icons/icons/house";
import info from "@lucide/icons/icons/info";
import laptop from "@lucide/icons/icons/laptop";
import leaf from "@lucide/icons/icons/leaf";
import lifeBuoy from "@lucide/icons/icons/life-buoy";
import lightbulb from "@lucide/icons/icons/lightbulb";
import lock from "@lucide/icons/icons/lock";
import minus from "@lucide/icons/icons/minus";
import moon from "@lucide/icons/icons/moon";
import mountain from "@lucide/icons/icons/mountain";
import notebookPen from "@lucide/icons/icons/notebook-pen";
import partyPopper from "@lucide/icons/icons/party-popper";
import pause from "@lucide/icons/icons/pause";
import pencil from "@lucide/icons/icons/pencil";
import phone from "@lucide/icons/icons/phone";
import piggyBank from "@lucide/icons/icons/piggy-bank";
import pill from "@lucide/icons/icons/pill";
import plane from "@lucide/icons/icons/plane";
import play from "@lucide/icons/icons/play";
import plus from "@lucide/icons/icons/plus";
import refreshCw from "@lucide/icons/icons/refresh-cw";
import settings from "@lucide/icons/icons/settings";
import shield from "@lucide/icons/icons/shield";
import shieldCheck from "@lucide/icons/icons/shield-check";
import shirt from "@lucide/icons/icons/shirt";
import shoppingBag from "@lucide/icons/icons/shopping-bag";
import shuffle from "@lucide/icons/icons/shuffle";
import smartphone from "@lucide/icons/icons/smartphone";
import sparkles from "@lucide/icons/icons/sparkles";
import sprout from "@lucide/icons/icons/sprout";
import sun from "@lucide/icons/icons/sun";
import sunMoon from "@lucide/icons/icons/sun-moon";
import sunrise from "@lucide/icons/icons/sunrise";
import tag from "@lucide/icons/icons/tag";
import target from "@lucide/icons/icons/target";
import ticket from "@lucide/icons/icons/ticket";
import timer from "@lucide/icons/icons/timer";
import trash from "@lucide/icons/icons/trash";
import trendingDown from "@lucide/icons/icons/trending-down";
import trendingUp from "@lucide/icons/icons/trending-up";
import trophy from "@lucide/icons/icons/trophy";
import undo from "@lucide/icons/icons/undo-2";
import upload from "@lucide/icons/icons/upload";
import users from "@lucide/icons/icons/users";
import utensils from "@lucide/icons/icons/utensils";
import waves from "@lucide/icons/icons/waves-horizontal";
import wind from "@lucide/icons/icons/wind";
import wine from "@lucide/icons/icons/wine";
import x from "@lucide/icons/icons/x";
import zap from "@lucide/icons/icons/zap";

export const ICONS = {
  arrowDown,
  arrowLeft,
  arrowUp,
  bell,
  bellOff,
  bike,
  book,
  calendarCheck,
  calendarClock,
  calendarDays,
  camera,
  car,
  chartColumn,
  check,
  chevronDown,
  chevronLeft,
  chevronRight,
  chevronUp,
  cigarette,
  cigaretteOff,
  circleAlert,
  circleCheck,
  circleDot,
  circleHelp,
  clock,
  coffee,
  coins,
  compass,
  download,
  dumbbell,
  ellipsis,
  flag,
  folder,
  footprints,
  gamepad,
  gauge,
  gift,
  globe,
  headphones,
  heart,
  heartPulse,
  hourglass,
  house,
  info,
  laptop,
  leaf,
  lifeBuoy,
  lightbulb,
  lock,
  minus,
  moon,
  mountain,
  notebookPen,
  partyPopper,
  pause,
  pencil,
  phone,
  piggyBank,
  pill,
  plane,
  play,
  plus,
  refreshCw,
  settings,
  shield,
  shieldCheck,
  shirt,
  shoppingBag,
  shuffle,
  smartphone,
  sparkles,
  sprout,
  sun,
  sunMoon,
  sunrise,
  tag,
  target,
  ticket,
  timer,
  trash,
  trendingDown,
  trendingUp,
  trophy,
  undo,
  upload,
  users,
  utensils,
  waves,
  wind,
  wine,
  x,
  zap,
};

export type IconName = keyof typeof ICONS;
