import type { BodyInputOf } from '../../core/api/call';
import type { Calls } from '../../core/api/calls';
import { request } from '../../lib/api';
import { remember } from '../../lib/cache';

/** Goes straight to the server: an admin must never believe that access has ended while the change waits in a queue. */
export async function changeStaff(id: string, body: BodyInputOf<Calls['editStaff']>): Promise<void> {
  remember('staff', await request('editStaff', { id, body }));
}
