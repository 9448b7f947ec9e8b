import { describe, expect, it } from 'vitest';
import { check, weight } from '../../../tests/support/insights';
import { toStored } from '../../vitals/units';
import { weightChange, weightLoss } from './weight';

const weights = (...rows) => ({ reading: rows.map(([day, kg]) => weight(day, kg)) });

describe('a weight change', () => {
  it('is more than the limit within 7 days, either way', () => {
    expect(check(weightChange, weights([-7, 70], [0, 72.1])).sentence).toBe(
      '+2.1 kg within 7 days, to 72.1 kg on 1 Mar. The limit is +2.0 kg.',
    );
    expect(check(weightChange, weights([-7, 70], [0, 67.9])).urgency).toBe('today');
    expect(check(weightChange, weights([-7, 70], [0, 72]))).toBeNull();
    expect(check(weightChange, weights([-8, 70], [0, 75]))).toBeNull();
  });

  it('waits for the review once a later weight has settled, and ends after 14 days', () => {
    expect(check(weightChange, weights([-12, 70], [-10, 73], [0, 73])).urgency).toBe('review');
    expect(check(weightChange, weights([-17, 70], [-15, 73], [0, 73]))).toBeNull();
  });
});

describe('a significant loss', () => {
  it('is 5% against the weight nearest to 30 days before', () => {
    expect(check(weightLoss, weights([-30, 60], [0, 57])).sentence).toBe(
      'Down 5.0% in 30 days, from 60.0 kg to 57.0 kg.',
    );
    expect(check(weightLoss, weights([-30, 60], [0, 57.1]))).toBeNull();
    expect(check(weightLoss, weights([-44, 62], [-28, 58], [0, 57]))).toBeNull();
  });

  it('stands until the next monthly weight is due', () => {
    expect(check(weightLoss, weights([-59, 60], [-29, 56]))).not.toBeNull();
    expect(check(weightLoss, weights([-61, 60], [-31, 56]))).toBeNull();
  });

  it('is 10% in 180 days', () => {
    expect(check(weightLoss, weights([-180, 70], [0, 63]))).not.toBeNull();
    expect(check(weightLoss, weights([-180, 70], [0, 63.1]))).toBeNull();
  });

  it("agrees with the MDS manual's worked example", () => {
    const pounds = [
      [-180, 192],
      [-30, 172],
      [0, 169],
    ].map(([day, lb]) => [day, toStored(lb, 'lb')]);
    expect(check(weightLoss, weights(...pounds)).sentence).toContain('12.0% in 180 days');
  });
});
