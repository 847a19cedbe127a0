import type { Role } from '../../api/types';

export const ROLE_LABELS: Record<Role, string> = { surveyor: 'Surveyor', admin: 'Admin' };

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

export function formatSiteLabel(siteLabel: string): string {
  return siteLabel.trim() || 'Unnamed site';
}

/** Folds case, diacritics, apostrophes and spacing, so that "o'neil  cafe" finds "O’Neil Café". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
