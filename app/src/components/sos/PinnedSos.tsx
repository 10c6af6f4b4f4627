export function PinnedSos() {
  return null;
}
