export { CravingHistoryScreen as default } from "@/components/cravings/CravingHistoryScreen";
