import { defineList } from '../api/call';

export const medicineCalls = {
  listMedications: defineList('medication', '/medications', "The current and recent orders of the caller's patients"),
};
