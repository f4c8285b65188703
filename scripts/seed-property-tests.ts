import fc from "fast-check";

fc.configureGlobal({ seed: 80, numRuns: 100 });
