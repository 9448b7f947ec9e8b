import type { BodyInputOf } from '../core/api/call';
import type { Calls } from '../core/api/calls';
import { pairingInput, type Device } from '../core/devices/schema';
import { newId, request } from './api';
import { remember } from './cache';

// These go straight to the server, which alone can tell whether a device already belongs to another patient.

export async function pairDevice(input: BodyInputOf<Calls['pairDevice']>): Promise<Device> {
  const device = await request('pairDevice', { body: pairingInput.parse(input) });
  remember('device', device);
  return device;
}

export async function moveDevice(device: Device, patientId: string): Promise<Device> {
  const moved = await request('moveDevice', { id: device.id, body: { id: newId(), patientId } });
  remember('device', { ...device, unpairedAt: moved.pairedAt });
  remember('device', moved);
  return moved;
}

export const issueSecret = async (device: Device): Promise<string> =>
  (await request('issueDeviceSecret', { id: device.id })).secret;
