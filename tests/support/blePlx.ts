import { DeviceEventEmitter, NativeModules } from 'react-native';
import { GATT } from '../../core/bluetooth/gatt';
import { localTimeAt } from '../../core/bluetooth/meterTime';
import type { Link, RadioError } from '../../lib/bluetooth/radio';
import { SimulatedRadio } from '../../lib/bluetooth/simulated/radio';

// Stands in for react-native-ble-plx's native module, over simulated instruments. It follows the library's Java source:
// values are base64, an error is JSON in a message, and a monitor's promise rejects when the monitor ends.
// Import it before the app, since the library looks the module up once.

export const radio = new SimulatedRadio(() => localTimeAt(new Date().toISOString(), 'UTC'));

const NATIVE_ERRORS: Record<string, object> = {
  link_lost: { errorCode: 201, androidErrorCode: 133 },
  not_bonded: { errorCode: 401, attErrorCode: 5 },
  refused: { errorCode: 401, androidErrorCode: 0x81 },
  off: { errorCode: 102 },
  cancelled: { errorCode: 2 },
};
const NATIVE_STATES: Record<string, string> = { ready: 'PoweredOn', off: 'PoweredOff', denied: 'Unauthorized' };

const errorJson = (problem: string) => JSON.stringify(NATIVE_ERRORS[problem]);
const natively = <Value>(work: Promise<Value>) =>
  work.catch((error: RadioError) => Promise.reject(new Error(errorJson(error.problem))));
const base64 = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');

const links = new Map<string, Link>();
const monitors = new Map<string, () => void>();
const characteristicsOf = (id: string) => Object.values(GATT).filter(links.get(id)!.has);
const state = async () => NATIVE_STATES[await radio.state()];
let stopScan = () => {};

radio.onStateChange(async () => DeviceEventEmitter.emit('StateChangeEvent', await state()));

NativeModules.BlePlx = {
  ...Object.fromEntries(
    ['Scan', 'Read', 'StateChange', 'Disconnection'].map((name) => [`${name}Event`, `${name}Event`]),
  ),
  addListener() {},
  removeListeners() {},
  createClient() {},
  state,
  async startDeviceScan(services: string[] | null) {
    stopScan = radio.scan(
      services,
      ({ address, name, rssi, services: serviceUUIDs }) =>
        DeviceEventEmitter.emit('ScanEvent', [null, { id: address, name, rssi, serviceUUIDs }]),
      (error) => DeviceEventEmitter.emit('ScanEvent', [errorJson(error.problem), null]),
    );
  },
  stopDeviceScan: async () => stopScan(),
  isDeviceConnected: async (id: string) => links.has(id),
  async connectToDevice(id: string) {
    links.set(id, await natively(radio.connect(id)));
    return { id };
  },
  async cancelDeviceConnection(id: string) {
    const link = links.get(id);
    if (!link) throw new Error(JSON.stringify({ errorCode: 205 }));
    links.delete(id);
    await link.close();
    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id }]);
    return { id };
  },
  discoverAllServicesAndCharacteristicsForDevice: async (id: string) => ({ id }),
  servicesForDevice: async (id: string) =>
    [...new Set(characteristicsOf(id).map(({ service }) => service))].map((uuid) => ({ uuid })),
  characteristicsForDevice: async (id: string, serviceUUID: string) =>
    characteristicsOf(id).flatMap(({ service, uuid }) => (service === serviceUUID ? [{ serviceUUID, uuid }] : [])),
  readCharacteristicForDevice: async (id: string, service: string, uuid: string) => ({
    value: base64(await natively(links.get(id)!.read({ service, uuid }))),
  }),
  async writeCharacteristicForDevice(id: string, service: string, uuid: string, value: string, withResponse: boolean) {
    expect(withResponse).toBe(true);
    await natively(links.get(id)!.write({ service, uuid }, Uint8Array.from(Buffer.from(value, 'base64'))));
    return {};
  },
  monitorCharacteristicForDevice: (id: string, service: string, uuid: string, transaction: string) =>
    new Promise((_, reject) => {
      const stop = links.get(id)!.subscribe(
        { service, uuid },
        (bytes) => DeviceEventEmitter.emit('ReadEvent', [null, { value: base64(bytes) }, transaction]),
        (error) => reject(new Error(errorJson(error.problem))),
      );
      monitors.set(transaction, () => {
        stop();
        reject(new Error(errorJson('cancelled')));
      });
    }),
  cancelTransaction: async (transaction: string) => monitors.get(transaction)?.(),
};
