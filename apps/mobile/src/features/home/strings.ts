export const homeStrings = {
  today: "Today",
  streak: "{{count}}-day streak",
  importFiles: "Import files",
  jump: "Go to a date",
  dateWithCount_zero: "{{date}}, no workouts",
  dateWithCount_one: "{{date}}, 1 workout",
  dateWithCount_other: "{{date}}, {{count}} workouts",
  cardTitle: "{{type}} · {{distance}}",
  startedAt: "at {{time}}",
  daySummary: "Day summary",
  dayTotals_one: "1 workout",
  dayTotals_other: "{{count}} workouts",
  hidden: "Hidden: {{type}} at {{time}}",
  first: {
    title: "Record or import your first workout",
    message: "Each one prints a receipt here, and its route joins your wall.",
    import: "Import workout files",
  },
  rest: {
    today: "Nothing printed yet today",
    other: "A rest day",
  },
  damaged_one: "1 workout can't be read",
  damaged_other: "{{count}} workouts can't be read",
  damagedMessage:
    "The stored record is damaged. All others are fine. If it came from a file, importing that again repairs it.",
} as const;
