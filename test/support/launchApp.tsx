import { cleanupAsync, renderAsync } from '@testing-library/react-native';

import { App } from '../../src/App';
import { DatePicker } from '../../src/platform/native/DatePicker';
import { map } from '../../src/platform/native/map';
import { qrScanner } from '../../src/platform/native/qrScanner';
import type { FakePhone } from '../fakeAdapters/fakePhone';

/** Cold-starts the whole app on `phone`, with the real view adapters over mocked libraries. */
export async function launchApp(phone: FakePhone): Promise<void> {
  await cleanupAsync();
  await renderAsync(<App device={phone.startProcess()} views={{ DatePicker, qrScanner, map }} />);
}
