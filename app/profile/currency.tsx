export { CurrencyScreen as default } from "@/components/profile/CurrencyScreen";
