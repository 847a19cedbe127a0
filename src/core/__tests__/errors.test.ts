import { AppError, getErrorCode } from '../errors';

describe('getErrorCode', () => {
  it('returns the code of an AppError', () => {
    expect(getErrorCode(new AppError('timeout', 'no activity'))).toBe('timeout');
  });

  it.each([
    'Error code 13: database or disk is full',
    'java.io.IOException: write failed: ENOSPC (No space left on device)',
    'You can’t save the file “a.jpg” because the volume “User” is out of space.',
    'The file “a.jpg” couldn’t be saved because there isn’t enough space.',
  ])('returns storage_full for the cause %j', (message) => {
    expect(getErrorCode(new Error('operation failed', { cause: new Error(message) }))).toBe(
      'storage_full',
    );
  });

  it('ignores answer text quoted in a failed query', () => {
    const error = new Error('Failed query, params: no space left in shed', {
      cause: new Error('I/O error'),
    });

    expect(getErrorCode(error)).toBe('unknown');
  });
});
