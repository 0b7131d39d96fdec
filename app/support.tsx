export { SupportScreen as default } from "@/components/settings/SupportScreen";
