export function PermissionBanner() {
  return null;
}
