export function SosAlarm() {
  return null;
}
