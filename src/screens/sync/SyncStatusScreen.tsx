export function SyncStatusScreen(): null {
  return null;
}
