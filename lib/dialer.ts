import { canOpenURL, openURL } from 'expo-linking';
import { Refusal } from '../core/api/refusal';

/** Opens the dialer on an E.164 number. A tablet or a phone without a dialer refuses. */
export async function dial(phone: string): Promise<void> {
  const url = `tel:${phone}`;
  const unavailable = new Refusal('calling_unavailable');
  if (!(await canOpenURL(url))) throw unavailable;
  await openURL(url).catch(() => Promise.reject(unavailable));
}
