import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`, and only the original sets Node's time zone.
const nodeEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');

/** Sets the device's time zone for the tests of the enclosing `describe` block. */
export function pinTimeZone(timeZone: string): void {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  beforeAll(() => {
    nodeEnvironment.TZ = timeZone;
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });

  afterAll(() => {
    nodeEnvironment.TZ = originalTimeZone;
  });
}
