export function ProfileSetupScreen(): null {
  return null;
}
