import { defineList } from '../api/call';

export const deviceCalls = {
  listDevices: defineList('device', '/devices', "The paired devices of the caller's patients"),
};
