export function AlarmSection() {
  return null;
}
