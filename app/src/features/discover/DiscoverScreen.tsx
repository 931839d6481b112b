export function DiscoverScreen(): null {
  return null;
}
