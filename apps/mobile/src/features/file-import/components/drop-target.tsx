/** Phones have nothing to drop. */
export function DropTarget() {
  return null;
}
