export function PermissionChecklist() {
  return null;
}
