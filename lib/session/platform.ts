import { newId } from '../api/newId';
import { clock } from '../clock';
import { reportFault } from '../crashReports';
import { vault } from '../storage';
import { tabs } from '../storage/tabs';
import { realtimeEvents } from './events';
import { storeClock } from './storedClock';
import type { Platform } from './workspace';

export const platform: Platform = {
  vault,
  tabs,
  clock,
  newId,
  onSaved: storeClock,
  realtimeEvents,
  openSocket: (url) => new WebSocket(url),
  report: reportFault,
};
