import type { MealRecord } from '../diet/schema';
import type { InsightMark } from '../insights/schema';
import type { DoseMark } from '../medicines/schema';
import type { Instant } from '../time/instants';
import type { Reading } from '../vitals/schema';

/** The insights' 14 days, and as much again to compare with before a change of medicine. */
export const CHART_READING_DAYS = 28;
export const CHART_CARE_DAYS = 15;
/** Reaches the weight nearest to 180 days ago. */
export const CHART_WEIGHT_DAYS = 210;

/** A patient's recent records: what the app keeps for offline work, and what the insights read. In no fixed order. */
export interface Chart {
  revision: number;
  /** Includes the latest reading of each metric, however old. */
  reading: Reading[];
  doseMark: DoseMark[];
  mealRecord: MealRecord[];
  insightMark: InsightMark[];
  falls: Instant[];
}
