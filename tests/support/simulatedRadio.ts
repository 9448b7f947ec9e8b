import type { Page } from 'playwright-core';
import { localTimeAt } from '../../core/bluetooth/meterTime';
import { before, MINUTE } from '../../core/time/instants';
import type { MeterProfile } from '../../lib/bluetooth/simulated/meter';
import { storedRecord } from '../../lib/bluetooth/simulated/packets';
import type { RadioState } from '../../lib/bluetooth/radio';

/** A meter's memory for a facility in UTC: one test a minute, the last a minute ago. */
export const recentTests = (results: number[], now = new Date().toISOString()) =>
  results.map((result, sequence) =>
    storedRecord({ sequence, result, baseTime: localTimeAt(before(now, (results.length - sequence) * MINUTE), 'UTC') }),
  );

/** Takes the demo's instruments out of reach of a page whose server is a demo, and gives control of its radio. */
export async function emptyRadio(page: Page) {
  await page.waitForFunction(() => globalThis.simulatedRadio !== undefined);
  await page.evaluate(() => simulatedRadio!.nearby.clear());
  return {
    addMeter: (profile: MeterProfile) => page.evaluate((given) => void simulatedRadio!.addMeter(given), profile),
    setState: (state: RadioState) => page.evaluate((given) => simulatedRadio!.setState(given), state),
  };
}
