export const notificationStrings = {
  channel: "Receipts",
  title: "{{type}} receipt ready",
} as const;
