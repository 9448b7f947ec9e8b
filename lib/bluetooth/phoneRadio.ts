import { fromByteArray, toByteArray } from 'base64-js';
import * as Linking from 'expo-linking';
import { AppState, PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager, ScanMode, State, type BleError } from 'react-native-ble-plx';
import { isSameCharacteristic, type Characteristic } from '../../core/bluetooth/gatt';
import { SECOND } from '../../core/time/instants';
import { toRadioError, translated } from './bleErrors';
import { RadioError, type Link, type Radio, type RadioObstacle, type RadioState } from './radio';

const CONNECT_TIMEOUT = 10 * SECOND;
const ANDROID_12 = 31;

/** The library keeps one instance. Making it is what shows iOS's permission question, so it waits for first use. */
const manager = (): BleManager => new BleManager();

const STATES: Partial<Record<State, RadioState>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

const ANDROID_SETTINGS: Partial<Record<RadioObstacle, string>> = {
  off: 'android.settings.BLUETOOTH_SETTINGS',
  location_off: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Android 12 needs no location because the manifest declares `neverForLocation`. iOS asks by itself. */
function runtimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
}

/** Waits out Unknown and Resetting, which last on iOS for as long as its permission question is open. */
const settledState = (): Promise<RadioState> =>
  new Promise((resolve) => {
    const subscription = manager().onStateChange((state) => {
      const settled = STATES[state];
      if (!settled) return;
      subscription.remove();
      resolve(settled);
    }, true);
  });

/** Undoing fails when the link or the scan has already ended, which is the very result that was wanted. */
const undo = async (operation: Promise<unknown>): Promise<void> => void (await Promise.allSettled([operation]));

async function discover(address: string): Promise<Characteristic[]> {
  await manager().connectToDevice(address, { timeout: CONNECT_TIMEOUT });
  await manager().discoverAllServicesAndCharacteristicsForDevice(address);
  const services = await manager().servicesForDevice(address);
  const found = await Promise.all(services.map(({ uuid }) => manager().characteristicsForDevice(address, uuid)));
  return found
    .flat()
    .map(({ serviceUUID, uuid }) => ({ service: serviceUUID.toLowerCase(), uuid: uuid.toLowerCase() }));
}

async function connect(address: string): Promise<Link> {
  const close = (): Promise<void> => undo(manager().cancelDeviceConnection(address));
  const characteristics = await discover(address).catch(async (error: BleError) => {
    // Android's status 133 clears only once the failed connection is closed.
    await close();
    throw toRadioError(error);
  });
  return {
    close,
    has: (wanted) => characteristics.some((found) => isSameCharacteristic(found, wanted)),
    async read({ service, uuid }) {
      const { value } = await translated(manager().readCharacteristicForDevice(address, service, uuid));
      return toByteArray(value ?? '');
    },
    async write({ service, uuid }, bytes) {
      await translated(
        manager().writeCharacteristicWithResponseForDevice(address, service, uuid, fromByteArray(bytes)),
      );
    },
    subscribe({ service, uuid }, onPacket, onFailure) {
      let wanted = true;
      const monitor = manager().monitorCharacteristicForDevice(address, service, uuid, (error, characteristic) => {
        if (!wanted) return;
        if (error) onFailure(toRadioError(error));
        else onPacket(toByteArray(characteristic?.value ?? ''));
      });
      const disconnection = manager().onDeviceDisconnected(address, () => onFailure(new RadioError('link_lost')));
      return () => {
        wanted = false;
        disconnection.remove();
        monitor.remove();
      };
    },
  };
}

export const phoneRadio: Radio = {
  connect,
  async state() {
    const granted = await Promise.all(runtimePermissions().map((permission) => PermissionsAndroid.check(permission)));
    return granted.every(Boolean) ? settledState() : 'denied';
  },
  async askPermission() {
    const permissions = runtimePermissions();
    if (permissions.length > 0) await PermissionsAndroid.requestMultiple(permissions);
  },
  onStateChange(listener) {
    // Nothing announces a permission granted in Settings, except the return to the app.
    const subscriptions = [
      manager().onStateChange(listener),
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  scan(services, onSeen, onFailure) {
    // A meter advertises for seconds only, which Android's default duty cycle can miss.
    const options = { allowDuplicates: true, scanMode: services ? ScanMode.Balanced : ScanMode.LowLatency };
    const fail = (error: BleError): void => onFailure(toRadioError(error));
    manager()
      .startDeviceScan(services, options, (error, device) => {
        if (error) return fail(error);
        if (!device) return;
        const { id: address, localName, name, rssi, serviceUUIDs } = device;
        const advertised = (serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase());
        const unpadded = (localName ?? name)?.replaceAll('\0', '').trim() || null;
        // iOS gives 127 for a signal that it could not measure.
        onSeen({ address, name: unpadded, rssi: rssi !== null && rssi < 0 ? rssi : -100, services: advertised });
      })
      .catch(fail);
    return () => void undo(manager().stopDeviceScan());
  },
  async openSettings(obstacle) {
    const screen = Platform.OS === 'android' && ANDROID_SETTINGS[obstacle];
    await (screen ? Linking.sendIntent(screen) : Linking.openSettings());
  },
};
