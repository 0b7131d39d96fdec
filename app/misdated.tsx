export { MisdatedScreen as default } from "@/components/day/MisdatedScreen";
