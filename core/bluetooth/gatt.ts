/** The lowercase 128-bit form of an id that the Bluetooth SIG assigned. */
export const standardUuid = (id: string): string => `0000${id.toLowerCase()}-0000-1000-8000-00805f9b34fb`;

export const SERVICE = {
  glucose: standardUuid('1808'),
  deviceInformation: standardUuid('180A'),
  battery: standardUuid('180F'),
  currentTime: standardUuid('1805'),
  bloodPressure: standardUuid('1810'),
  weightScale: standardUuid('181D'),
  /** LifeScan's own protocol, on OneTouch meters. */
  oneTouch: 'af9df7a1-e595-11e3-96b4-0002a5d5c51b',
} as const;

/** Named with its service, because some meters repeat a characteristic inside a service of their own. */
export interface Characteristic {
  service: string;
  uuid: string;
}

const within = (service: string, id: string): Characteristic => ({ service, uuid: standardUuid(id) });

export const GATT = {
  glucose: within(SERVICE.glucose, '2A18'),
  glucoseContext: within(SERVICE.glucose, '2A34'),
  recordAccess: within(SERVICE.glucose, '2A52'),
  /** Where Accu-Chek meters keep their clock. */
  glucoseClock: within(SERVICE.glucose, '2A08'),
  currentTime: within(SERVICE.currentTime, '2A2B'),
  maker: within(SERVICE.deviceInformation, '2A29'),
  model: within(SERVICE.deviceInformation, '2A24'),
  serial: within(SERVICE.deviceInformation, '2A25'),
  systemId: within(SERVICE.deviceInformation, '2A23'),
  battery: within(SERVICE.battery, '2A19'),
  pressure: within(SERVICE.bloodPressure, '2A35'),
  weight: within(SERVICE.weightScale, '2A9D'),
} as const;

export const isSameCharacteristic = (a: Characteristic, b: Characteristic): boolean =>
  a.service === b.service && a.uuid === b.uuid;
