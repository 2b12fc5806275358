import fc from 'fast-check';
import { expect, it } from 'vitest';
import { inZone, wallTimeAt } from '../../src/support/time';

const moments = fc.date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true });
const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

it("reads any zone's clock as Temporal does", () => {
  const agrees = fc.property(moments, zones, (moment, zone) => {
    const expected = inZone(moment.toISOString(), zone)
      .toPlainDateTime()
      .toString({ smallestUnit: 'minute' });
    expect(wallTimeAt(moment.toISOString(), zone)).toBe(expected);
  });
  fc.assert(agrees, { seed: 1, numRuns: 500 });
});
