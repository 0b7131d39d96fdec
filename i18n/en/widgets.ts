export const widgets = {
  countLabel: "{{cigarettes}} on {{date}}",
  smokeFree: "Smoke-free today",
  sos: "SOS",
} as const;
