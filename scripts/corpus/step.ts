/** One thing that was checked. It passed if it has no problems. */
export type Verdict = { name: string; problems: string[]; note?: string };

/** `folder` is laid out like the corpus: expected.json, single/ and history/. */
export type Step = (folder: string) => AsyncIterable<Verdict>;
