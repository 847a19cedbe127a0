import { Camera } from 'expo-camera';

import { qrScanner } from '../qrScanner';

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true, expires: 'never' }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true, expires: 'never' }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false, expires: 'never' }, 'blocked'],
])('converts the permission response %j to %s', async (response, expectedPermission) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response);

  expect(await qrScanner.getPermission()).toBe(expectedPermission);
});
