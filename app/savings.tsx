export { LedgerScreen as default } from "@/components/goals/LedgerScreen";
