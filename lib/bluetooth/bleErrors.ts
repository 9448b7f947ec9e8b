import { Platform } from 'react-native';
import { BleAndroidErrorCode, BleATTErrorCode, BleErrorCode, type BleError } from 'react-native-ble-plx';
import { RadioError, type RadioProblem } from './radio';

/** CoreBluetooth's `peerRemovedPairingInformation`, which the library passes on without a name, as either kind of code. */
const IOS_PEER_REMOVED_BOND: number = 14;

const ATT_NEEDS_BOND = [
  BleATTErrorCode.InsufficientAuthentication,
  BleATTErrorCode.InsufficientAuthorization,
  BleATTErrorCode.InsufficientEncryption,
];

const PROBLEM_OF_CODE: Partial<Record<BleErrorCode, RadioProblem>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
  [BleErrorCode.ScanStartFailed]: 'scan_failed',
  [BleErrorCode.CharacteristicReadFailed]: 'refused',
  [BleErrorCode.CharacteristicWriteFailed]: 'refused',
  [BleErrorCode.OperationStartFailed]: 'refused',
  // Android gives no status for a subscription that fails, and an unfinished bond is the usual cause.
  [BleErrorCode.CharacteristicNotifyChangeFailed]: 'not_bonded',
};

function problemOf({ errorCode, attErrorCode, androidErrorCode, iosErrorCode }: BleError): RadioProblem {
  const endsTheLink =
    errorCode === BleErrorCode.DeviceConnectionFailed || errorCode === BleErrorCode.DeviceDisconnected;
  const iosCode = iosErrorCode ?? (Platform.OS === 'ios' && endsTheLink ? attErrorCode : null);
  if (iosCode === IOS_PEER_REMOVED_BOND) return 'bond_lost';
  // On a disconnection Android puts the link's status in `attErrorCode`, where 8 is a timeout.
  if (errorCode === BleErrorCode.DeviceDisconnected || androidErrorCode === BleAndroidErrorCode.Error)
    return 'link_lost';
  const needsBond =
    ATT_NEEDS_BOND.some((code) => code === attErrorCode) || androidErrorCode === BleAndroidErrorCode.AuthFail;
  if (needsBond && errorCode !== BleErrorCode.DeviceConnectionFailed) return 'not_bonded';
  return PROBLEM_OF_CODE[errorCode] ?? 'link_lost';
}

export const toRadioError = (error: BleError): RadioError => new RadioError(problemOf(error), { cause: error });

export const translated = <Value>(operation: Promise<Value>): Promise<Value> =>
  operation.catch((error: BleError) => Promise.reject(toRadioError(error)));
