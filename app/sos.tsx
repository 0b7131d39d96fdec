export { SosRoute as default } from "@/components/sos/SosRoute";
