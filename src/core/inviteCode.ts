export const INVITE_CODE_LENGTH = 8;

const QR_PAYLOAD_PATTERN = /^invite:([a-z0-9]{8})$/i;

/** Returns typed or pasted text in upper case, without separators or the QR payload's prefix. */
export function normalizeInviteCode(text: string): string {
  return text
    .replace(/^\s*invite:/i, '')
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase();
}

/** "K7RM 4WXP" */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

export function createInviteQrPayload(code: string): string {
  return `invite:${code}`;
}

/** Returns the invite code in `payload`, or null for any other QR code. */
export function parseInviteQrPayload(payload: string): string | null {
  return QR_PAYLOAD_PATTERN.exec(payload.trim())?.[1]?.toUpperCase() ?? null;
}
