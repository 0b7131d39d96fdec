export { SosScreen as default } from "@/components/sos/SosScreen";
