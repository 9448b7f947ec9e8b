import { RadioError, type Radio } from './radio';

/** A browser cannot bond with a meter or scan in the background, so meters are read by the phone app only. */
export const phoneRadio: Radio = {
  state: async () => 'unsupported',
  askPermission: async () => {},
  onStateChange: () => () => {},
  scan(_services, _onSeen, onFailure) {
    onFailure(new RadioError('unsupported'));
    return () => {};
  },
  connect: () => Promise.reject(new RadioError('unsupported')),
  openSettings: null,
};
