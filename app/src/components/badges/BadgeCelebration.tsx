export function BadgeCelebration() {
  return null;
}
