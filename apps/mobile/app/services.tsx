/** What runs, or is drawn, for as long as the app does. Navigation is ready by the time it mounts. */
export function Services() {
  return null;
}
