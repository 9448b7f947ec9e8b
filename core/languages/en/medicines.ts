export const medicines = {
  asNeededSchedule: 'As needed · {{hours}} h apart · at most {{maximum}} in 24 h',
  reminders: {
    title_one: '1 dose due at {{time}}',
    title_other: '{{count}} doses due at {{time}}',
    rooms_one: 'Room {{rooms}}',
    rooms_other: 'Rooms {{rooms}}',
    roomsAndMore: 'Rooms {{rooms}} and {{more}} more',
    openForMore: 'Open the app to keep getting reminders.',
  },
  errors: {
    no_dose_times: 'Choose at least one time of day',
    as_needed_has_times: 'An as-needed medicine has no fixed times or days',
    not_a_dose_time: 'This order has no dose at that time',
    order_already_changed: 'This order of {{name}} was already changed or stopped. Check the current order first',
    allergy_conflict: '{{medicine}} conflicts with the allergy to {{allergen}}. Give an override reason to order it',
  },
};
