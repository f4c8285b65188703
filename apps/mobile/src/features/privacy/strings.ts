import policy from "@/assets/policy/privacy-policy.json";

export const privacyStrings = {
  title: "Privacy zones",
  count_zero: "None yet",
  count_one: "{{count}} zone",
  count_other: "{{count}} zones",
  map: "Map of your routes and privacy zones",
  howTo: "Hold the map to add one.",
  about:
    "Shared routes are cut around each zone, which makes the place harder to find. The cut is wider than the circle and off its centre, so that its edge doesn't point to you.",
  empty:
    "No zones yet. Add one over your home or work. Places that you often start from will be suggested here.",
  add: "Add zone",
  addHere: "Add a zone where I am",
  numberedZone: "Zone {{number}}",
  metres: "{{metres}} m",
  edit: "Edit {{label}}, {{metres}} m",
  delete: "Delete {{label}}",
  deleted: "Deleted {{label}}",
  undo: "Undo",
  onPhone: "Hide zones on this phone too",
  onPhoneHint: "Cuts routes on screens and widgets, and so in screenshots.",
  asShared: "See a receipt as it will be shared",
  suggestions: {
    title: "Places you often start from",
    workouts: "{{count}} workouts",
    show: "Show the place in {{city}} with {{count}} workouts",
    hide: "Hide",
  },
  editor: {
    new: "New zone",
    existing: "Edit zone",
    label: "Label",
    noLabel: "Give the zone a label, such as Home.",
    move: "Tap the map to move it.",
    radius: "Radius",
    smaller: "Smaller radius",
    larger: "Larger radius",
    save: "Save zone",
    unsaved: "This zone isn't saved",
    keep: "Keep editing",
    discard: "Discard changes",
  },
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
  // A file of its own, because Android also shows it without JavaScript.
  policy,
} as const;
