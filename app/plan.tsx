export { PlanScreen as default } from "@/components/cravings/PlanScreen";
