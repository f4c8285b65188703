export const privacyStrings = {
  title: "Privacy zones",
  numberedZone: "Zone {{number}}",
  offer: {
    title_one: "Hide a place you often start from?",
    title_other: "Hide {{count}} places you often start from?",
    message_one:
      "This shows a place where {{workouts}} of your workouts start or end. Hiding cuts the route there in everything you share, which makes the place harder to find.",
    message_other:
      "This shows places where several of your workouts start or end. Hiding cuts the routes there in everything you share, which makes the places harder to find.",
    hide: "Hide",
    show: "Leave visible",
  },
} as const;
