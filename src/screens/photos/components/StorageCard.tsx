export function StorageCard(): null {
  return null;
}
