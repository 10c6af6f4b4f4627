export function NotificationsRow() {
  return null;
}
