export function AdminHomeScreen(): null {
  return null;
}
