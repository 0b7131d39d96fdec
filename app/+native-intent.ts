export { resolveSystemLink as redirectSystemPath } from "@/services/systemLinks";
