/** Within one urgency, findings rank in this order. */
export const INSIGHT_KINDS = [
  'low_not_rechecked',
  'severe_low',
  'poor_meal_today',
  'fall_near_low',
  'repeated_lows',
  'lows_after_poor_meals',
  'overnight_lows',
  'lows_at_time',
  'near_lows',
  'fall_near_low_pressure',
  'very_high',
  'sustained_high',
  'highs_after_missed_doses',
  'no_recent_reading',
  'pressure_lows',
  'weight_change',
  'weight_loss',
  'high_average',
  'glucose_shift',
  'doses_missed',
  'poor_intake',
  'highs_at_time',
  'highs_in_context',
  'pressure_average',
  'pressure_shift',
  'variability',
  'late_rechecks',
] as const;
export type InsightKind = (typeof INSIGHT_KINDS)[number];

export const URGENCIES = ['now', 'today', 'review'] as const;
export type Urgency = (typeof URGENCIES)[number];

/** These never merge, and once marked done they return each day while true. */
export const DAILY_KINDS: readonly InsightKind[] = [
  'high_average',
  'repeated_lows',
  'no_recent_reading',
  'weight_change',
];

/** The findings that become part of another when the two rest on some of the same records. */
export const ABSORBS: Partial<Record<InsightKind, readonly InsightKind[]>> = {
  low_not_rechecked: ['severe_low'],
  severe_low: ['fall_near_low', 'late_rechecks'],
  fall_near_low: ['late_rechecks'],
  lows_after_poor_meals: ['overnight_lows', 'lows_at_time', 'poor_intake', 'late_rechecks'],
  overnight_lows: ['late_rechecks'],
  lows_at_time: ['late_rechecks'],
  fall_near_low_pressure: ['pressure_lows'],
  pressure_lows: ['pressure_average'],
  very_high: ['sustained_high', 'variability'],
  sustained_high: ['variability'],
  highs_after_missed_doses: ['sustained_high', 'doses_missed', 'highs_at_time', 'highs_in_context'],
  highs_at_time: ['highs_in_context'],
};

/** What the app can do towards a step: take a reading of a metric, open a sub-tab, or make the report. */
export type InsightAction = 'glucose' | 'bp' | 'weight' | 'meds' | 'diet' | 'report';

export const ACTIONS: Record<InsightKind, InsightAction | null> = {
  low_not_rechecked: 'glucose',
  severe_low: 'report',
  poor_meal_today: 'glucose',
  fall_near_low: 'report',
  repeated_lows: 'meds',
  lows_after_poor_meals: 'diet',
  overnight_lows: 'report',
  lows_at_time: 'report',
  near_lows: 'report',
  fall_near_low_pressure: 'bp',
  very_high: 'report',
  sustained_high: 'report',
  highs_after_missed_doses: 'meds',
  no_recent_reading: 'glucose',
  pressure_lows: 'bp',
  weight_change: 'weight',
  weight_loss: 'report',
  high_average: 'report',
  glucose_shift: 'report',
  doses_missed: 'meds',
  poor_intake: 'diet',
  highs_at_time: 'report',
  highs_in_context: 'diet',
  pressure_average: 'report',
  pressure_shift: 'report',
  variability: 'report',
  late_rechecks: null,
};
