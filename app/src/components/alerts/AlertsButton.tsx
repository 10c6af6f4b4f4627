export function AlertsButton() {
  return null;
}
