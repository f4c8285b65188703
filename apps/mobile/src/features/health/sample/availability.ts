type SampleModule = typeof import("./load-sample");

/** Null in a phone's release build. The bundler settles the condition, and so leaves the sample out. */
export const openSampleModule: (() => Promise<SampleModule>) | null =
  __DEV__ || process.env.EXPO_OS === "web" ? () => import("./load-sample") : null;
