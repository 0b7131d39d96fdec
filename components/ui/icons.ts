import arrowDown from "lucide-react-native/icons/arrow-down";
import arrowLeft from "lucide-react-native/icons/arrow-left";
import arrowUp from "lucide-react-native/icons/arrow-up";
import award from "lucide-react-native/icons/award";
import bellOff from "lucide-react-native/icons/bell-off";
import calendarDays from "lucide-react-native/icons/calendar-days";
import chartColumn from "lucide-react-native/icons/chart-column";
import check from "lucide-react-native/icons/check";
import chevronLeft from "lucide-react-native/icons/chevron-left";
import chevronRight from "lucide-react-native/icons/chevron-right";
import cigarette from "lucide-react-native/icons/cigarette";
import cigaretteOff from "lucide-react-native/icons/cigarette-off";
import circleAlert from "lucide-react-native/icons/circle-alert";
import circleCheck from "lucide-react-native/icons/circle-check";
import circleDot from "lucide-react-native/icons/circle-dot";
import clock from "lucide-react-native/icons/clock";
import coffee from "lucide-react-native/icons/coffee";
import coins from "lucide-react-native/icons/coins";
import compass from "lucide-react-native/icons/compass";
import download from "lucide-react-native/icons/download";
import ellipsis from "lucide-react-native/icons/ellipsis";
import flag from "lucide-react-native/icons/flag";
import footprints from "lucide-react-native/icons/footprints";
import gift from "lucide-react-native/icons/gift";
import heart from "lucide-react-native/icons/heart";
import heartPulse from "lucide-react-native/icons/heart-pulse";
import hourglass from "lucide-react-native/icons/hourglass";
import house from "lucide-react-native/icons/house";
import info from "lucide-react-native/icons/info";
import lifeBuoy from "lucide-react-native/icons/life-buoy";
import lightbulb from "lucide-react-native/icons/lightbulb";
import lock from "lucide-react-native/icons/lock";
import minus from "lucide-react-native/icons/minus";
import moon from "lucide-react-native/icons/moon";
import mountain from "lucide-react-native/icons/mountain";
import notebookPen from "lucide-react-native/icons/notebook-pen";
import pause from "lucide-react-native/icons/pause";
import pencil from "lucide-react-native/icons/pencil";
import phone from "lucide-react-native/icons/phone";
import piggyBank from "lucide-react-native/icons/piggy-bank";
import play from "lucide-react-native/icons/play";
import plus from "lucide-react-native/icons/plus";
import refreshCw from "lucide-react-native/icons/refresh-cw";
import settings from "lucide-react-native/icons/settings";
import shield from "lucide-react-native/icons/shield";
import shieldCheck from "lucide-react-native/icons/shield-check";
import shuffle from "lucide-react-native/icons/shuffle";
import sun from "lucide-react-native/icons/sun";
import sunMoon from "lucide-react-native/icons/sun-moon";
import tag from "lucide-react-native/icons/tag";
import target from "lucide-react-native/icons/target";
import timer from "lucide-react-native/icons/timer";
import trash from "lucide-react-native/icons/trash";
import trendingDown from "lucide-react-native/icons/trending-down";
import trendingUp from "lucide-react-native/icons/trending-up";
import trophy from "lucide-react-native/icons/trophy";
import undo from "lucide-react-native/icons/undo-2";
import upload from "lucide-react-native/icons/upload";
import users from "lucide-react-native/icons/users";
import utensils from "lucide-react-native/icons/utensils";
import wind from "lucide-react-native/icons/wind";
import wine from "lucide-react-native/icons/wine";
import x from "lucide-react-native/icons/x";
import zap from "lucide-react-native/icons/zap";

export const ICONS = {
  arrowDown,
  arrowLeft,
  arrowUp,
  award,
  bellOff,
  calendarDays,
  chartColumn,
  check,
  chevronLeft,
  chevronRight,
  cigarette,
  cigaretteOff,
  circleAlert,
  circleCheck,
  circleDot,
  clock,
  coffee,
  coins,
  compass,
  download,
  ellipsis,
  flag,
  footprints,
  gift,
  heart,
  heartPulse,
  hourglass,
  house,
  info,
  lifeBuoy,
  lightbulb,
  lock,
  minus,
  moon,
  mountain,
  notebookPen,
  pause,
  pencil,
  phone,
  piggyBank,
  play,
  plus,
  refreshCw,
  settings,
  shield,
  shieldCheck,
  shuffle,
  sun,
  sunMoon,
  tag,
  target,
  timer,
  trash,
  trendingDown,
  trendingUp,
  trophy,
  undo,
  upload,
  users,
  utensils,
  wind,
  wine,
  x,
  zap,
};

export type IconName = keyof typeof ICONS;
