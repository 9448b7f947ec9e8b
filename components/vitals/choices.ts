import type { TFunction } from 'i18next';
import { CONTEXTS, type ReadingContext } from '../../core/vitals/schema';
import { METRICS, type Metric } from '../../core/vitals/units';
import type { Option } from '../kit';

export const metricOptions = (t: TFunction): Option<Metric>[] =>
  METRICS.map((value) => ({ value, label: t(`vitals.metric.${value}`) }));

export const contextOptions = (t: TFunction): Option<ReadingContext>[] =>
  CONTEXTS.map((value) => ({ value, label: t(`vitals.context.${value}`) }));
