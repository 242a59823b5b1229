import { array, assert, asyncProperty, constantFrom, string } from 'fast-check';
import {
  answerWithError,
  deliverRequest,
  dropRequest,
  listCurrentPages,
  listStoredPages,
  loseReply,
  startUploadQueue,
  type Transport,
} from '@/tests/upload-queue-harness';

const SEED = 20270109;
const SCHEDULE_COUNT = 250;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

const transports = {
  deliverRequest,
  dropRequest,
  loseReply,
  answerUnavailable: answerWithError(503, 'service_unavailable'),
  // The request outlives its timeout, so it arrives after the retries that follow it.
  delayRequest(request, forward) {
    setTimeout(() => forward(request), MAX_RETRY_DELAY_MS);
    return dropRequest(request);
  },
} satisfies Record<string, Transport>;

const transportNames = Object.keys(transports) as (keyof typeof transports)[];

/** Each event decides the outcome of one request. Afterwards every request is delivered. */
const schedules = array(
  constantFrom(...transportNames, 'crashBeforeDelivery', 'crashAfterDelivery'),
  {
    minLength: 5,
    maxLength: 40,
  },
);
const scanContents = array(array(string({ minLength: 1 }), { minLength: 1, maxLength: 5 }), {
  minLength: 1,
  maxLength: 3,
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('every page is stored exactly once under any schedule of faults and restarts', async () => {
  const property = asyncProperty(scanContents, schedules, async (scans, schedule) => {
    const harness = await startUploadQueue(dropRequest);
    const ids: string[] = [];
    for (const contents of scans) {
      ids.push(await harness.enqueueScan(contents));
    }

    const events = [...schedule];
    let hasCrashed = false;
    harness.network.transport = (request, forward) => {
      const event = events.shift() ?? 'deliverRequest';
      if (event !== 'crashBeforeDelivery' && event !== 'crashAfterDelivery') {
        return transports[event](request, forward);
      }
      hasCrashed = true;
      harness.stopQueue();
      return (event === 'crashAfterDelivery' ? loseReply : dropRequest)(request, forward);
    };

    // Each round consumes at least one event.
    for (let round = 0; round <= schedule.length; round += 1) {
      await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
      if (hasCrashed) {
        hasCrashed = false;
        await harness.restartApp();
      }
    }
    await harness.database.close();

    expect(ids.map((id) => listStoredPages(harness.records, id))).toEqual(
      scans.map((contents) => contents.map((content, index) => `${index + 1}: ${content}`)),
    );
    expect(ids.map((id) => listCurrentPages(harness.records, id))).toEqual(scans);
    expect(harness.records.invoices.map(({ status }) => status)).toEqual(ids.map(() => 'review'));
    expect(harness.store.getScans()).toEqual([]);
  });

  await assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT });
});
