export const healthStrings = {
  import: {
    workouts_one: "Importing: {{count, number}} workout so far",
    workouts_other: "Importing: {{count, number}} workouts so far",
    routes: "Drawing routes: {{count, number}} of {{total, number}}",
    waiting: "The import is paused",
    locked: "Health can't be read while the phone is locked. The import carries on by itself.",
    quota:
      "Health Connect limits how much an app reads at a time. The import carries on in a few minutes.",
    failed: "The import stopped",
    incomplete_one: "{{count, number}} route couldn't be read",
    incomplete_other: "{{count, number}} routes couldn't be read",
    incompleteDetail: "Every workout is here, and its distance and time are counted.",
  },
  withheld: {
    title_one: "{{count, number}} route needs your consent",
    title_other: "{{count, number}} routes need your consent",
    message:
      "Health Connect asks before it shares routes. Choose to allow all routes to get every one.",
    allow: "Allow routes",
  },
  sample: {
    title: "Sample history",
    message: "Your own workouts replace it.",
    remove: "Remove",
    add: "Load the sample history",
  },
} as const;
