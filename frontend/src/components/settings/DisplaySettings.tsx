export function DisplaySettings() {
  return null;
}
