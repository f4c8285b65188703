export const receiptStrings = {
  title: "Receipt",
  template: "Template",
  material: "Paper",
  splits: "Splits",
  proPreview: "Pro styles are yours to try here. Sharing one needs Pro.",
  printing: "Printing",
  skipPrinting: "Tap to skip",
  missing: {
    title: "This workout isn't here",
    message: "It may have been deleted from your health app, or erased with this app's data.",
  },
  merged_one:
    "A second recording of this workout, from {{sources}}, was merged into it and counts once.",
  merged_other:
    "{{count}} more recordings of this workout, from {{sources}}, were merged into it and count once.",
  mergedTitle: "Counted once",
  copyTitle: "This is a second recording",
  copyMessage:
    "It was merged into another recording of the same workout, which is the one that counts.",
  openKept: "Open the one that counts",
  asShared: {
    title: "As it will be shared",
    message: "Routes are cut at your privacy zones.",
    leave: "Show the whole receipt",
  },
  more: {
    tool: "More",
    title: "More ways to share",
    preview: "See it as it will be shared",
    printer: "Black and white, {{dots}} dots",
    for384: "For 58 mm pocket printers",
    for576: "For 80 mm till printers",
  },
  edit: {
    title: "Edit workout",
    type: "Type",
    hide: "Hide this workout",
    hideDetail: "It leaves your totals, streak and wall. Your health app keeps it.",
    unhide: "Show it again",
    hiddenTitle: "This workout is hidden",
    source: "From {{source}}",
  },
} as const;
