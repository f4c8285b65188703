/** A browser keeps pictures in memory only, and the reload that follows drops them. */
export function emptyCaches(): void {}
