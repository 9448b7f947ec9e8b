export { ADDRESS_IS_FIXED, setServerAddress, useServerAddress } from './address';
export { newId } from './newId';
export { request } from './request';
export { useServerPages, useServerRead, type ServerPages } from './serverReads';
