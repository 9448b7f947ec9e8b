export const offline = {
  errors: {
    disk_write_failed: 'Not saved: this device could not store the entry. Free some space and save again',
    invalid_server_address: 'Enter the server’s address, such as https://care.example.org',
    https_required: 'The address must start with https://',
  },
};
