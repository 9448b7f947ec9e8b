import { defineList } from '../api/call';

export const allergyCalls = {
  listAllergies: defineList('allergy', '/allergies', "The allergies of the caller's patients"),
};
