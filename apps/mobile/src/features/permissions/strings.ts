export const permissionStrings = {
  store: { ios: "Apple Health", android: "Health Connect" },
  items: {
    healthRead: "Read workouts",
    healthWrite: "Save recordings",
    location: "Location",
    notifications: "Notifications",
  },
  allowed: "Allowed",
  unavailable: { web: "Not in a browser", phone: "Not on this device" },
  gaps: {
    healthNeedsInstall: {
      status: "Needs Health Connect",
      title: "Health Connect is missing or out of date",
      message: "It's how other apps share their workouts. Recording and files work without it.",
    },
    healthUnasked: {
      status: "Not set up",
      title: "Connect {{store}}",
      message: "Allow access, and every workout that you already have gets its receipt.",
    },
    healthDenied: {
      status: "Not allowed",
      title: "Health access is off",
      message: "Your workouts can't be read from {{store}}.",
    },
    healthRecentOnly: {
      status: "Recent workouts only",
      title: "Older workouts are missing",
      message: "{{store}} shares only your recent history.",
    },
    healthLooksEmpty: {
      status: "No workouts found",
      title: "No workouts found. Check access",
      message: "If you have workouts in {{store}}, reading them may be turned off.",
    },
    healthWriteDenied: {
      status: "Not allowed",
      title: "Recordings aren't reaching {{store}}",
      message: "They stay in this app, and are saved there once you allow it.",
    },
    locationUnasked: {
      status: "Not set up",
      title: "Routes need your location",
      message: "Without it, only workouts with no route can be recorded.",
    },
    locationDenied: {
      status: "Not allowed",
      title: "Location is off",
      message: "Without it, only workouts with no route can be recorded.",
    },
    locationApproximate: {
      status: "Approximate only",
      title: "Precise location is off",
      message: "An approximate position is too rough to draw a route or measure a distance.",
    },
    locationNotAlways: {
      status: "While using the app",
      title: "Location works while you record",
      message: "A recording carries on with the screen locked. It stops if iOS closes the app.",
    },
    notificationsUnasked: {
      status: "Not set up",
      title: "Notifications aren't set up",
      message: "Get one when a workout's receipt is ready.",
    },
    notificationsDenied: {
      status: "Not allowed",
      title: "Notifications are off",
      message: "You won't be told when a workout's receipt is ready.",
    },
  },
  remedies: {
    askHealth: "Connect {{store}}",
    askLocation: "Allow location",
    askNotifications: "Allow notifications",
    openHealth: "Open {{store}}",
    installHealth: "Get Health Connect",
    openSettings: "Open Settings",
  },
  steps: {
    health: {
      ios: [
        "In the Health app, tap your picture.",
        "Tap Apps, then Route Receipt.",
        "Turn on everything, Workout Routes included.",
      ],
      android: [
        "In Health Connect, tap App permissions.",
        "Tap Route Receipt, then Allow all.",
        "Under Additional access, allow past data and routes.",
      ],
    },
    location: {
      ios: ["In Settings, tap Location.", "Choose Always.", "Turn on Precise Location."],
      android: [
        "In Settings, tap Permissions, then Location.",
        "Choose Allow only while using the app.",
        "Turn on Use precise location.",
      ],
      web: [
        "Press the icon at the left of the address bar.",
        "Allow Location for this site.",
        "Reload the page.",
      ],
    },
    notifications: ["In Settings, tap Notifications.", "Turn them on for Route Receipt."],
  },
} as const;
