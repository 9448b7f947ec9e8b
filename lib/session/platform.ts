import { newId } from '../api/newId';
import { clock } from '../clock';
import { reportFault } from '../crashReports';
import { vault } from '../storage';
import { tabs } from '../storage/tabs';
import { outboxEvents, realtimeEvents } from './events';
import type { Platform } from './workspace';

export const platform: Platform = {
  vault,
  tabs,
  clock,
  newId,
  outboxEvents,
  realtimeEvents,
  openSocket: (url) => new WebSocket(url),
  report: reportFault,
};
