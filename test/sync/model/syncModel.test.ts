import path from 'node:path';

import execa from 'execa';

jest.setTimeout(600_000);

it('delivers every submitted survey once and loses no edit, in random schedules of faults', async () => {
  // The schedules run in plain Node, where they are many times faster than in Jest's sandbox.
  const scriptPath = path.join(__dirname, 'checkSchedules.ts');

  const { stdout } = await execa('tsx', [scriptPath], { preferLocal: true });

  expect(stdout).toMatch(/\d+ schedules passed/);
});
