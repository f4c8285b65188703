/** Who started an import: the user, by a pull or a tap, or the app by itself. */
export type Prompter = "user" | "app";

type ShownRoute = { name: string; path?: string; params?: object };

/** A receipt prints over Home alone and, unless the user asked, only over a Today that no link opened. */
export function mayPrintOver(route: ShownRoute | undefined, prompter: Prompter): boolean {
  if (route?.name !== "Home") return false;
  const showsChosenDate = route.params && "date" in route.params && route.params.date !== undefined;
  return prompter === "user" || !(route.path || showsChosenDate);
}
