import type { Write } from '../writes/write';

/** Tells these staff, or all of the facility's, that what they may see has changed. */
export function announceNewScope(write: Write, facilityId: string, staffIds?: string[]): void {
  write.notices.push({ about: 'scope', facilityId, staffIds });
}
