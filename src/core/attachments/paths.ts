// The documents directory and the download cache share this layout.

const SUFFIXES = {
  /** A picker's file, kept until its photo is an attachment. */
  original: '.original',
  photo: '.jpg',
  thumbnail: '.thumbnail.jpg',
  file: '.file',
  partial: '.partial',
};

type FileRole = keyof typeof SUFFIXES;

export function getAttachmentDirectory(userDirectory: string): string {
  return `${userDirectory}/attachments`;
}

/** Holds the named copies that the share sheet receives. */
export function getShareDirectory(userDirectory: string): string {
  return `${userDirectory}/shared`;
}

export function getAttachmentPath(userDirectory: string, id: string, role: FileRole): string {
  return `${getAttachmentDirectory(userDirectory)}/${id}${SUFFIXES[role]}`;
}

/** Returns every path that a photo can occupy before its attachment row exists. */
export function listQueuedPhotoPaths(userDirectory: string, photoId: string): string[] {
  const roles: FileRole[] = ['original', 'photo', 'thumbnail'];
  return roles.map((role) => getAttachmentPath(userDirectory, photoId, role));
}

export function parseAttachmentId(fileName: string): string {
  return fileName.replace(/\..*/, '');
}

export function hasFileRole(fileName: string, role: FileRole): boolean {
  return fileName === parseAttachmentId(fileName) + SUFFIXES[role];
}
