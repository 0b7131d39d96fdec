export { CrashScreen as ErrorBoundary } from "@/components/app/CrashScreen";
export { RootLayout as default } from "@/components/app/RootLayout";

/** Puts Home beneath a screen that a link opens on a cold start. */
export const unstable_settings = { anchor: "(tabs)" };
