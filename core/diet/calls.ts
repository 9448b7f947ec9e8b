import { defineList } from '../api/call';

export const dietCalls = {
  listDietPlans: defineList('dietPlan', '/diet-plans', "The facility's plan library"),
  listDietAssignments: defineList('dietAssignment', '/diet-assignments', "The plans assigned to the caller's patients"),
};
