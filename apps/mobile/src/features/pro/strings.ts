export const proStrings = {
  title: "Route Receipt Pro",
  perks: {
    receipts: "All {{templates}} templates and {{materials}} papers",
    periods: "Month and year receipts",
    wall: "Heat and Map views of your wall",
    looks: "Colours, app icons, no free mark",
  },
  specimens: "Receipts in Pro templates and papers",
  choosePlan: "Plan",
  plans: { weekly: "Weekly", monthly: "Monthly", yearly: "Yearly", lifetime: "Lifetime" },
  prices: {
    weekly: "{{price}} a week",
    monthly: "{{price}} a month",
    yearly: "{{price}} a year",
    lifetime: "{{price}} once",
  },
  trial: "{{days}}-day free trial",
  purchase: "Purchase",
  restore: "Restore purchases",
  charge: {
    trial: "Free for {{days}} days, then {{price}} until you cancel.",
    subscription: "{{price}}, renewed until you cancel.",
    lifetime: "{{price}}. It never renews.",
  },
  noPlans: "The store didn't answer",
  noPlansHint: "Check your connection and try again.",
  ends: {
    purchased: "Pro is unlocked.",
    pending: "The store hasn't confirmed your purchase yet. Pro unlocks by itself when it does.",
    failed:
      "The store couldn't do that, and your plan hasn't changed. Check your connection and try again.",
    slow: "The store is slow to answer. Wait a little, or try again.",
    restored: "Your Pro plan is restored.",
    nothingToRestore: "This store account has no Pro plan to restore.",
  },
  standIn: "Nothing is charged here",
  standInHint: "The prices are examples, and Purchase unlocks Pro in this browser only.",
  renewal: {
    apple:
      "Your Apple Account is charged when you confirm, or when a trial ends. A subscription renews at the same price unless you cancel at least 24 hours before its period ends. Manage or cancel it in Settings, under your name, then Subscriptions.",
    google:
      "Your Google Play account is charged when you confirm, or when a trial ends. A subscription renews at the same price unless you cancel before its period ends. Manage or cancel it in Google Play, under Payments and subscriptions.",
    standIn:
      "On a phone, the store charges your account, and a subscription renews at the same price until you cancel it there.",
  },
  termsOfUse: "Terms of use",
  status: {
    free: "Free version",
    freeHint:
      "Pro adds every template and paper, month and year receipts, and the Heat and Map views.",
    see: "See Pro plans",
    pro: "Pro · {{plan}}",
    lifetime: "Yours for good.",
    trialUntil: "Free trial until {{date}}.",
    paidUntil: "Active until {{date}}.",
    active: "Active. Google Play shows when it renews.",
    manage: "Manage subscription",
  },
} as const;
