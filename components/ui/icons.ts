import arrowDown from "lucide-react-native/icons/arrow-down";
import arrowLeft from "lucide-react-native/icons/arrow-left";
import arrowUp from "lucide-react-native/icons/arrow-up";
import bell from "lucide-react-native/icons/bell";
import bellOff from "lucide-react-native/icons/bell-off";
import bike from "lucide-react-native/icons/bike";
import book from "lucide-react-native/icons/book-open";
import calendarCheck from "lucide-react-native/icons/calendar-check";
import calendarClock from "lucide-react-native/icons/calendar-clock";
import calendarDays from "lucide-react-native/icons/calendar-days";
import camera from "lucide-react-native/icons/camera";
import car from "lucide-react-native/icons/car";
import chartColumn from "lucide-react-native/icons/chart-column";
import check from "lucide-react-native/icons/check";
import chevronDown from "lucide-react-native/icons/chevron-down";
import chevronLeft from "lucide-react-native/icons/chevron-left";
import chevronRight from "lucide-react-native/icons/chevron-right";
import chevronUp from "lucide-react-native/icons/chevron-up";
import cigarette from "lucide-react-native/icons/cigarette";
import cigaretteOff from "lucide-react-native/icons/cigarette-off";
import circleAlert from "lucide-react-native/icons/circle-alert";
import circleCheck from "lucide-react-native/icons/circle-check";
import circleDot from "lucide-react-native/icons/circle-dot";
import circleHelp from "lucide-react-native/icons/circle-question-mark";
import clock from "lucide-react-native/icons/clock";
import coffee from "lucide-react-native/icons/coffee";
import coins from "lucide-react-native/icons/coins";
import compass from "lucide-react-native/icons/compass";
import download from "lucide-react-native/icons/download";
import dumbbell from "lucide-react-native/icons/dumbbell";
import ellipsis from "lucide-react-native/icons/ellipsis";
import flag from "lucide-react-native/icons/flag";
import folder from "lucide-react-native/icons/folder";
import footprints from "lucide-react-native/icons/footprints";
import gamepad from "lucide-react-native/icons/gamepad-2";
import gauge from "lucide-react-native/icons/gauge";
import gift from "lucide-react-native/icons/gift";
import globe from "lucide-react-native/icons/globe";
import headphones from "lucide-react-native/icons/headphones";
import heart from "lucide-react-native/icons/heart";
import heartPulse from "lucide-react-native/icons/heart-pulse";
import hourglass from "lucide-react-native/icons/hourglass";
import house from "lucide-react-native/icons/house";
import info from "lucide-react-native/icons/info";
import laptop from "lucide-react-native/icons/laptop";
import leaf from "lucide-react-native/icons/leaf";
import lifeBuoy from "lucide-react-native/icons/life-buoy";
import lightbulb from "lucide-react-native/icons/lightbulb";
import lock from "lucide-react-native/icons/lock";
import minus from "lucide-react-native/icons/minus";
import moon from "lucide-react-native/icons/moon";
import mountain from "lucide-react-native/icons/mountain";
import notebookPen from "lucide-react-native/icons/notebook-pen";
import partyPopper from "lucide-react-native/icons/party-popper";
import pause from "lucide-react-native/icons/pause";
import pencil from "lucide-react-native/icons/pencil";
import phone from "lucide-react-native/icons/phone";
import piggyBank from "lucide-react-native/icons/piggy-bank";
import pill from "lucide-react-native/icons/pill";
import plane from "lucide-react-native/icons/plane";
import play from "lucide-react-native/icons/play";
import plus from "lucide-react-native/icons/plus";
import refreshCw from "lucide-react-native/icons/refresh-cw";
import settings from "lucide-react-native/icons/settings";
import shield from "lucide-react-native/icons/shield";
import shieldCheck from "lucide-react-native/icons/shield-check";
import shirt from "lucide-react-native/icons/shirt";
import shoppingBag from "lucide-react-native/icons/shopping-bag";
import shuffle from "lucide-react-native/icons/shuffle";
import smartphone from "lucide-react-native/icons/smartphone";
import sparkles from "lucide-react-native/icons/sparkles";
import sprout from "lucide-react-native/icons/sprout";
import sun from "lucide-react-native/icons/sun";
import sunMoon from "lucide-react-native/icons/sun-moon";
import sunrise from "lucide-react-native/icons/sunrise";
import tag from "lucide-react-native/icons/tag";
import target from "lucide-react-native/icons/target";
import ticket from "lucide-react-native/icons/ticket";
import timer from "lucide-react-native/icons/timer";
import trash from "lucide-react-native/icons/trash";
import trendingDown from "lucide-react-native/icons/trending-down";
import trendingUp from "lucide-react-native/icons/trending-up";
import trophy from "lucide-react-native/icons/trophy";
import undo from "lucide-react-native/icons/undo-2";
import upload from "lucide-react-native/icons/upload";
import users from "lucide-react-native/icons/users";
import utensils from "lucide-react-native/icons/utensils";
import waves from "lucide-react-native/icons/waves-horizontal";
import wind from "lucide-react-native/icons/wind";
import wine from "lucide-react-native/icons/wine";
import x from "lucide-react-native/icons/x";
import zap from "lucide-react-native/icons/zap";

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
