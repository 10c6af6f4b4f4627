export function SubscriptionRow() {
  return null;
}
