import { TYPE_NAMES } from "@route-receipt/workout";

export const commonStrings = {
  tabs: { Home: "Home", Summaries: "Summaries", Wall: "Wall", Profile: "Profile" },
  types: TYPE_NAMES,
  periods: { day: "Day", week: "Week", month: "Month", year: "Year" },
  previous: {
    day: "Previous day",
    week: "Previous week",
    month: "Previous month",
    year: "Previous year",
  },
  next: { day: "Next day", week: "Next week", month: "Next month", year: "Next year" },
  /** Patterns for moment. */
  dates: {
    weekday: "dddd",
    shortWeekday: "ddd",
    weekdayInitials: "dd",
    dayOfMonth: "D",
    full: "dddd D MMMM YYYY",
    long: "D MMMM YYYY",
    medium: "D MMM YYYY",
    mediumWithWeekday: "ddd D MMM YYYY",
    shortWithYear: "D MMM YY",
    short: "D MMM",
    monthName: "MMMM",
    month: "MMMM YYYY",
    year: "YYYY",
    time: "HH:mm",
  },
  lastWorkout: "Last workout: {{date}}",
  allTypes: "All",
  unknownCity: "Unknown",
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  dismiss: "Dismiss",
  loading: "Loading",
  retry: "Try again",
  share: "Share",
  proLabel: "{{label}}, Pro",
  faults: {
    cannotOpen: "Your workouts can't be opened",
    cannotShow: "This can't be shown",
    newerDatabase:
      "They were saved by a newer version of Route Receipt. Update the app to open them. Nothing has been changed.",
    pictureTooLarge: "There is not enough memory for a picture of this size.",
    secondTab:
      "Route Receipt is already open in another tab. Close that one, then reload this page.",
    storageFull:
      "This device is out of storage, so that wasn't saved. Everything saved earlier is intact. Free some space and try again.",
    tooManyWorkouts: "Route Receipt holds up to {{limit}} workouts, and this would be more.",
    unexpected: "Something went wrong: {{cause}}",
  },
} as const;
