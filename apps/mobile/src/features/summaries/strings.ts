export const summaryStrings = {
  period: "Period",
  span: "{{first}} – {{last}}",
  locked: {
    title: "{{period}} receipts are part of Pro",
    message: "Day and week receipts are always free.",
    action: "See Pro",
  },
} as const;
