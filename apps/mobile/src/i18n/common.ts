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
    full: "dddd D MMMM YYYY",
    medium: "D MMM YYYY",
    short: "D MMM",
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
  done: "Done",
  loading: "Loading",
  retry: "Try again",
  share: "Share",
  proLabel: "{{label}}, Pro",
  faults: {
    cannotOpen: "Your workouts can't be opened",
    cannotShow: "This can't be shown",
    newerDatabase:
      "They were saved by a newer version of Route Receipt. Update the app to open them. Nothing has been changed.",
    secondTab:
      "Route Receipt is already open in another tab. Close that one, then reload this page.",
    storageFull:
      "This device is out of storage, so that wasn't saved. Everything saved earlier is intact. Free some space and try again.",
    tooManyWorkouts: "Route Receipt holds up to {{limit}} workouts, and this would be more.",
    unexpected: "Something went wrong: {{cause}}",
  },
} as const;
