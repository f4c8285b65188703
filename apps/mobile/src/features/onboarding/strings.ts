export const onboardingStrings = {
  next: "Continue",
  skip: "Skip",
  start: "Get started",
  progress: "Step {{step}} of {{count}}",
  receipt: {
    title: "Every workout, itemised",
    message:
      "Each run, walk and ride prints as a receipt, with its route and splits, ready to share.",
  },
  wall: {
    title: "Every route on one wall",
    message: "See years of streets at once, city by city, and this week's on your home screen.",
  },
  privacy: {
    title: "It all stays with you",
    message:
      "There is no account, and nothing is uploaded. Mark your home, and shared routes are cut around it.",
  },
  health: {
    title: "Bring in your workouts",
    message:
      "Route Receipt reads the workouts in your health app and never changes them. It saves only those that you record here.",
  },
  location: {
    title: "Record with your phone",
    message:
      "Your location draws the route and measures the distance, only while you record, and with the screen locked too.",
  },
  notifications: {
    title: "Know when it's printed",
    message: "Get a notification when a workout's receipt is ready.",
  },
} as const;
