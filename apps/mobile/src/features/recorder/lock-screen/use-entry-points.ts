/** A browser reaches the Recorder by its address alone. */
export function useEntryPoints(): void {}
