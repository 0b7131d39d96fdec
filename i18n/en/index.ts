export { widgets } from "./widgets";
