export const allergies = {
  severity: { mild: 'Mild', moderate: 'Moderate', severe: 'Severe' },
  why: {
    sameIngredient: 'This medicine contains {{ingredient}}.',
    sameName: 'The allergy and this medicine both name “{{ingredient}}”.',
    classMember: '{{ingredient}} is one of the {{group}}.',
    hiddenIngredient: 'This medicine contains {{ingredient}}, although its name may not say so.',
    wholeClass: '{{ingredient}} is one of the {{group}}, which are all avoided after a reaction to {{allergen}}.',
    sideChain: '{{ingredient}} has the same side chain as {{allergen}}, so the same reaction is likely.',
    sameCompound: 'In the body, {{ingredient}} and {{allergen}} are the same or nearly the same substance.',
    angioedema: '{{ingredient}} can cause dangerous swelling of the face and throat after a reaction to {{allergen}}.',
    sameClass: '{{ingredient}} and {{allergen}} are both {{group}}. Some people react to more than one.',
    related: '{{ingredient}} is related to {{allergen}}. Most people tolerate it, but some react.',
    sulfonamide:
      '{{ingredient}} shares a sulfonamide group with {{allergen}}. Reactions are rare, but the label warns.',
    sameOpioidFamily:
      '{{ingredient}} is an opioid of the same family as {{allergen}}, so it may cause the same reaction.',
    otherOpioidFamily:
      '{{ingredient}} is an opioid of another family than {{allergen}}. A true allergy to both is rare.',
    otherInsulin:
      '{{ingredient}} may share additives with {{allergen}}. Call the prescriber: insulin cannot simply be stopped.',
    mayContain: 'Some or all makes of {{ingredient}} contain, or are made from, {{allergen}}. Check with the pharmacy.',
  },
  errors: {},
};
