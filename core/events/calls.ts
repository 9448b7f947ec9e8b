import { defineList } from '../api/call';

export const eventCalls = {
  listEvents: defineList('event', '/events', "The events of the caller's patients, and those of the whole facility"),
};
