import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { MAX_ATTACHMENT_BYTES } from '../../src/core/limits';
import { buildField, buildPhotoField } from '../factories/forms';
import { createJpeg } from '../fixtures/images';
import { IOS_TAGS } from '../fixtures/pickerTags';
import { fillField, openTab, pressButton } from '../pages/controls';
import { addLibraryPhotos, addPdfFile, openPhoto, takePhoto } from '../pages/photoField';
import { openSurvey } from '../pages/surveyListPage';
import { findStep, pressNext, pressSubmit } from '../pages/wizardPage';
import { FieldDriver } from '../support/attachmentField';
import { launchApp } from '../support/launchApp';
import { launchDraft } from '../support/launchDraft';

const FIELD = 'Main building';
const DISTANT_TAGS = { ...IOS_TAGS, GPSLatitude: 35.7228 };

function launchPhotoField(overrides = {}) {
  return launchDraft([buildPhotoField(overrides)]);
}

async function launchSurvey({ phone }: FieldDriver) {
  await launchApp(phone);
  await openSurvey('14 Ridge Road');
}

async function syncOnePhoto() {
  const driver = await FieldDriver.createDriver();
  await driver.addPhoto();
  await driver.syncSurvey();
  return driver;
}

describe('acceptance check 5: photo count limits', () => {
  const limits = { minCount: 2, maxCount: 3 };

  it('blocks Next with one photo', async () => {
    const { phone } = await launchPhotoField(limits);
    await takePhoto(phone, FIELD);

    await pressNext();

    expect(await screen.findByText(/at least 2 photos/)).toBeVisible();
    expect(await findStep(2)).toBeVisible();
  });

  it('blocks Submit with one photo', async () => {
    const { phone, readStoredSurvey } = await launchPhotoField(limits);
    await addLibraryPhotos(phone, FIELD, 2);
    await pressNext();
    await openPhoto(FIELD, 2);
    await pressButton('Remove photo');
    await screen.findByText('1 of 1');
    await pressButton('Close photo');

    await pressSubmit();

    expect(await screen.findAllByText(/at least 2 photos/)).not.toEqual([]);
    expect(await readStoredSurvey()).toMatchObject({ status: 'draft' });
  });

  it('disables adding a fourth photo', async () => {
    const { phone } = await launchPhotoField(limits);

    await addLibraryPhotos(phone, FIELD, 3);

    expect(screen.getByText('3 / max 3')).toBeVisible();
    expect(screen.getByRole('button', { name: `Take photo for ${FIELD}` })).toBeDisabled();
    expect(screen.getByRole('button', { name: `From library for ${FIELD}` })).toBeDisabled();
  });
});

describe('a photo field', () => {
  it('shows a placeholder while a photo is processed', async () => {
    const { phone } = await launchPhotoField();
    jest.spyOn(phone.photos, 'encodeJpeg').mockReturnValue(new Promise(() => undefined));
    phone.photos.selectPhoto(createJpeg());

    await pressButton(`From library for ${FIELD}`);

    expect(await screen.findByLabelText('Saving photo')).toBeOnTheScreen();
  });

  it('offers Settings when the camera is blocked', async () => {
    const { phone } = await launchPhotoField();
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    phone.photos.cameraPermission = 'blocked';

    await pressButton(`Take photo for ${FIELD}`);
    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('adds a photo on retry after the disk was full', async () => {
    const { phone } = await launchPhotoField();
    jest.spyOn(phone.fileSystem, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
    phone.photos.selectPhoto(createJpeg(), IOS_TAGS);
    await pressButton(`Take photo for ${FIELD}`);
    await screen.findByText(/storage is full/);

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Photo 1 of/ })).toBeVisible();
  });

  it('flags a distant photo there and in Review, without blocking', async () => {
    const { phone } = await launchPhotoField();
    await takePhoto(phone, FIELD, DISTANT_TAGS);
    await screen.findByText('Photo 1 was taken 1.2 km from this site.');

    await pressNext();

    await findStep(3);
    expect(screen.getByText('Photo 1 was taken 1.2 km from this site.')).toBeVisible();
  });
});

describe('the viewer of a draft', () => {
  async function launchViewer() {
    const { phone } = await launchPhotoField();
    await addLibraryPhotos(phone, FIELD, 1);
    await takePhoto(phone, FIELD);
    await openPhoto(FIELD, 2);
    return phone;
  }

  it('says how a photo was taken and located', async () => {
    await launchViewer();

    expect(await screen.findByText('Taken with the camera')).toBeVisible();
    expect(screen.getByText('Phone GPS ±4 m · 0 m from the site')).toBeVisible();
  });

  it('saves a caption as it is typed', async () => {
    await launchViewer();
    await pressButton('Add a caption');

    await fillField('Caption', 'North wall');
    await pressButton('Close photo');

    expect(await screen.findByLabelText(/^Photo 2 of .*has a caption/)).toBeVisible();
  });

  it('keeps showing the cover photo when it moves to index 0', async () => {
    await launchViewer();

    await pressButton('Make cover photo');

    expect(await screen.findByText('1 of 2')).toBeVisible();
    expect(screen.getByText('Taken with the camera')).toBeVisible();
  });

  it('restores a removed photo with Undo', async () => {
    await launchViewer();
    await pressButton('Remove photo');
    await screen.findByText('1 of 1');

    await pressButton('Undo');

    expect(await screen.findByText('2 of 2')).toBeVisible();
  });

  it('closes when its last photo is removed', async () => {
    await launchViewer();
    await pressButton('Remove photo');
    await screen.findByText('1 of 1');

    await pressButton('Remove photo');

    expect(await screen.findByText('0 / max 20')).toBeVisible();
  });

  it('shares the photo that the filmstrip selects', async () => {
    const { sharing } = await launchViewer();

    await pressButton('Show photo 1');
    await pressButton('Share photo');

    await waitFor(() => expect(sharing.sharedFiles[0].uri).toMatch(/Main building 1\.jpg$/));
  });
});

describe('a synced photo', () => {
  it('cannot be changed in the viewer', async () => {
    await launchSurvey(await syncOnePhoto());

    await openPhoto(FIELD, 1);

    await screen.findByText('Uploaded, and on this phone');
    expect(screen.queryByLabelText(/Remove photo|caption|cover/)).not.toBeOnTheScreen();
  });

  it('is removed by Free up space', async () => {
    await launchApp((await syncOnePhoto()).phone);
    await openTab('Settings');

    await pressButton('Free up space');
    await pressButton('Remove copies');

    expect(await screen.findByText(/^Nothing to free up/)).toBeVisible();
  });

  it('that only the server holds loads when the phone reconnects', async () => {
    const driver = await syncOnePhoto();
    await driver.services.storageService.freeUpSpace();
    driver.phone.network.setStatus('disconnected');
    await launchSurvey(driver);
    await openPhoto(FIELD, 1);
    const placeholder = await screen.findByText('Photo needs a connection');

    await act(async () => driver.phone.network.setStatus('online'));

    await waitFor(() => expect(placeholder).not.toBeOnTheScreen());
  });
});

describe('a photo whose file has disappeared, in the reopened draft', () => {
  beforeEach(async () => {
    const driver = await FieldDriver.createDriver();
    const { fileSystem } = driver.phone;
    await fileSystem.deleteFile(fileSystem.getDocumentUri((await driver.addPhoto()).localPath));
    await driver.syncSurvey();
    await driver.context.services.surveyService.reopenSurvey(driver.field.surveyId);
    await launchSurvey(driver);
  });

  it('is named in a warning', async () => {
    expect(await screen.findByText('Photo 1 is no longer on this phone.')).toBeVisible();
  });

  it('can be removed', async () => {
    await screen.findByText(/no longer on this phone/);

    await openPhoto(FIELD, 1);
    await pressButton('Remove photo');

    await findStep(3);
    expect(screen.queryByText(/no longer on this phone/)).not.toBeOnTheScreen();
  });
});

describe('a file field', () => {
  const fileField = buildField({ id: 'documents', label: 'Documents', type: 'file' });

  it('opens a file in the share sheet', async () => {
    const { phone } = await launchDraft([fileField]);
    await addPdfFile(phone, 'Documents');

    await pressButton(/^Site plan\.pdf/);

    await waitFor(() => expect(phone.sharing.sharedFiles[0].uri).toMatch(/Site plan\.pdf$/));
  });

  it('refuses a file over 25 MB', async () => {
    const { phone } = await launchDraft([fileField]);
    const content = new Uint8Array(MAX_ATTACHMENT_BYTES + 1);
    phone.documentPicker.selectDocument('Flyover.mp4', 'video/mp4', content);

    await pressButton('Add file for Documents');

    expect(await screen.findByText(/Files can be up to 25 MB/)).toBeVisible();
  });
});

it('returns from Submit to a camera photo that failed to save', async () => {
  const { phone } = await launchPhotoField();
  phone.photos.selectPhoto(new Uint8Array([1, 2, 3]));
  await pressButton(/^Take photo/);
  await screen.findByText('A photo is waiting to be added');
  await pressNext();

  await pressSubmit();

  expect(await findStep(2)).toBeVisible();
});
