export const offline = {
  waiting: 'Waiting to send',
  status: {
    offline: 'Offline',
    connecting: 'Connecting…',
    dataAge: '{{state}} · updated {{age}}',
    waiting_one: '{{count}} entry waiting to send',
    waiting_other: '{{count}} entries waiting to send',
    stalled: 'The server is not taking entries. The app keeps trying',
    sending_one: 'Sending {{count}} entry…',
    sending_other: 'Sending {{count}} entries…',
    progress: '{{sent}} of {{total}} sent',
    notSaved_one: '{{count}} entry was not saved',
    notSaved_other: '{{count}} entries were not saved',
    unreadable_one: '{{count}} entry on this device cannot be read. Check your latest work and tell an admin',
    unreadable_other: '{{count}} entries on this device cannot be read. Check your latest work and tell an admin',
    review: 'Review',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out with unsent entries?',
    waiting_one:
      '{{count}} entry has not reached the server. It stays on this device and is sent in your name once the app is open and connected.',
    waiting_other:
      '{{count}} entries have not reached the server. They stay on this device and are sent in your name once the app is open and connected.',
    notSaved_one: '{{count}} entry was not saved. It waits here until you next sign in.',
    notSaved_other: '{{count}} entries were not saved. They wait here until you next sign in.',
    offline: 'Nobody can sign in on this device until it is connected again.',
    offlineTitle: 'Sign out while offline?',
  },
  errors: {
    disk_write_failed: 'Not saved: this device could not store the entry. Free some space and save again',
    invalid_server_address: 'Enter the server’s address, such as https://care.example.org',
    https_required: 'The address must start with https://',
  },
};
