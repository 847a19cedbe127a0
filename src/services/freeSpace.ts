import { AppError, type AppErrorCode } from '../core/errors';
import type { DeviceContext } from './serviceContext';

/** Throws `errorCode` if the phone reports fewer than `requiredBytes` free. */
export async function assertFreeSpace(
  { device }: DeviceContext,
  requiredBytes: number,
  errorCode: AppErrorCode = 'storage_full',
): Promise<void> {
  const availableBytes = await device.fileSystem.getAvailableBytes();
  if (availableBytes !== null && availableBytes < requiredBytes) {
    const detail = `availableBytes=${availableBytes} is below requiredBytes=${requiredBytes}`;
    throw new AppError(errorCode, detail);
  }
}
