export const ATTACHMENT_ERROR_MESSAGES = {
  camera_permission_denied: 'Banksia needs your permission to use the camera.',
  camera_permission_blocked: 'Banksia isn’t allowed to use the camera. Allow it in Settings.',
  camera_unavailable: 'The camera didn’t work. Try again, or add a photo from the library.',
  library_unavailable:
    'Those photos couldn’t be opened. A photo kept in the cloud needs a connection.',

  photo_missing: 'That photo couldn’t be found on this phone. Add it again.',
  photo_empty: 'That photo’s file is empty. Add it again.',
  photo_undecodable: 'That image can’t be read. Use a JPEG, HEIC or PNG photo.',
  photo_not_saved: 'That photo couldn’t be saved. It is still on this phone.',
  photos_processing: 'Some photos are still being saved. Try again in a moment.',

  file_missing: 'That file is no longer on this phone.',
  file_empty: 'That file is empty.',
  file_too_large: 'That file is too big. Files can be up to 25 MB.',
  file_not_uploaded: 'It hasn’t arrived from the surveyor’s phone yet.',

  field_full: 'There’s no room for more here. Remove one to add another.',
};

export type AttachmentErrorCode = keyof typeof ATTACHMENT_ERROR_MESSAGES;
