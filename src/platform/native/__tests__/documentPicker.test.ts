import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from '../documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const DOCUMENT = {
  uri: 'file:///data/user/0/au.banksia.survey/cache/DocumentPicker/a1.pdf',
  name: 'Site plan.pdf',
};

function pickDocuments(result) {
  jest.mocked(getDocumentAsync).mockResolvedValue(result);
  return documentPicker.pickDocuments({ allowsMultiple: true });
}

it.each([
  ['application/pdf', 'application/pdf'],
  [null, 'application/octet-stream'],
])('converts mimeType %p to %p', async (mimeType, mime) => {
  const assets = [{ ...DOCUMENT, mimeType, size: null, lastModified: 1_799_366_640_000 }];

  expect(await pickDocuments({ canceled: false, assets })).toEqual([{ ...DOCUMENT, mime }]);
});

it('returns no documents when the user cancels', async () => {
  expect(await pickDocuments({ canceled: true, assets: null })).toEqual([]);
});
