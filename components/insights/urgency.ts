import type { Urgency } from '../../core/insights/kinds';
import type { Tone } from '../kit';

export const URGENCY_TONES: Record<Urgency, Tone> = { now: 'urgent', today: 'low', review: 'neutral' };
