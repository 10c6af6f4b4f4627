export function TodaysLessons() {
  return null;
}
