import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakePhone } from '../fakeAdapters/fakePhone';
import { createJpeg, PDF_BYTES } from '../fixtures/images';
import { pressButton } from './controls';

function queryPhotoTiles(fieldLabel: string) {
  return screen.queryAllByLabelText(new RegExp(`^Photo \\d+ of ${fieldLabel}`));
}

export function openPhoto(fieldLabel: string, photoNumber: number): Promise<void> {
  return pressButton(new RegExp(`^Photo ${photoNumber} of ${fieldLabel}`));
}

/** Repeats the phone's position, as a GPS receiver does every second. */
async function reportNextFix({ location }: FakePhone): Promise<void> {
  await act(async () => location.position && location.reportPosition(location.position));
}

async function addSelectedPhotos(
  phone: FakePhone,
  { buttonLabel, fieldLabel, photoCount },
): Promise<void> {
  const buttonName = `${buttonLabel} for ${fieldLabel}`;
  await screen.findByRole('button', { name: buttonName, disabled: false });
  const expectedCount = queryPhotoTiles(fieldLabel).length + photoCount;
  await pressButton(buttonName);
  await reportNextFix(phone);
  await waitFor(() => expect(queryPhotoTiles(fieldLabel).length).toBe(expectedCount));
}

/** Takes a photo with the picker tags `exif`, and waits until it is saved. */
export function takePhoto(phone: FakePhone, fieldLabel: string, exif = {}): Promise<void> {
  phone.photos.selectPhoto(createJpeg(), exif);
  return addSelectedPhotos(phone, { buttonLabel: 'Take photo', fieldLabel, photoCount: 1 });
}

/** Picks `photoCount` photos, and waits until they are saved. */
export function addLibraryPhotos(
  phone: FakePhone,
  fieldLabel: string,
  photoCount: number,
): Promise<void> {
  Array.from({ length: photoCount }).forEach(() => phone.photos.selectPhoto(createJpeg()));
  return addSelectedPhotos(phone, { buttonLabel: 'From library', fieldLabel, photoCount });
}

/** Attaches "Site plan.pdf", and waits until it is saved. */
export async function addPdfFile(phone: FakePhone, fieldLabel: string): Promise<void> {
  phone.documentPicker.selectDocument('Site plan.pdf', 'application/pdf', PDF_BYTES);
  await pressButton(`Add file for ${fieldLabel}`);
  await screen.findByRole('button', { name: 'Remove Site plan.pdf' });
}
