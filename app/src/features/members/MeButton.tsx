export function MeButton(): null {
  return null;
}
