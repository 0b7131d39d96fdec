export { HabitScreen as default } from "@/components/profile/HabitScreen";
