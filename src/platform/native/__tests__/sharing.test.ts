import { shareAsync } from 'expo-sharing';

import { sharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('passes the MIME type by which Android chooses the receiving apps', async () => {
  const uri = 'file:///data/user/0/au.banksia.survey/cache/shared/Site%20plan.pdf';

  await sharing.shareFile(uri, 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/pdf' });
});
