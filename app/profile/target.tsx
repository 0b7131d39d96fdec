export { TargetScreen as default } from "@/components/profile/TargetScreen";
