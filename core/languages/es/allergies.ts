import type { allergies as english } from '../en/allergies';

export const allergies: typeof english = {
  severity: { mild: 'Leve', moderate: 'Moderada', severe: 'Grave' },
  why: {
    sameIngredient: 'Este medicamento contiene {{ingredient}}.',
    sameName: 'La alergia y este medicamento nombran «{{ingredient}}».',
    classMember: '{{ingredient}} pertenece al grupo «{{group}}».',
    hiddenIngredient: 'Este medicamento contiene {{ingredient}}, aunque su nombre no lo diga.',
    wholeClass: '{{ingredient}} pertenece al grupo «{{group}}», que se evita entero tras una reacción a {{allergen}}.',
    sideChain: '{{ingredient}} tiene la misma cadena lateral que {{allergen}}: es probable la misma reacción.',
    sameCompound: 'En el cuerpo, {{ingredient}} y {{allergen}} son la misma sustancia, o casi.',
    angioedema: '{{ingredient}} puede hinchar peligrosamente la cara y la garganta tras una reacción a {{allergen}}.',
    sameClass: '{{ingredient}} y {{allergen}} son del grupo «{{group}}». Algunas personas reaccionan a más de uno.',
    related: '{{ingredient}} se parece a {{allergen}}. La mayoría lo tolera, pero algunas personas reaccionan.',
    sulfonamide:
      '{{ingredient}} comparte un grupo sulfonamida con {{allergen}}. Las reacciones son raras, pero el prospecto avisa.',
    sameOpioidFamily:
      '{{ingredient}} es un opioide de la misma familia que {{allergen}}: puede causar la misma reacción.',
    otherOpioidFamily: '{{ingredient}} es un opioide de otra familia que {{allergen}}. La alergia a ambos es rara.',
    otherInsulin:
      '{{ingredient}} puede compartir aditivos con {{allergen}}. Llame al médico: la insulina no se puede suspender sin más.',
    mayContain:
      'Algunas o todas las marcas de {{ingredient}} contienen {{allergen}} o derivados. Consulte a la farmacia.',
  },
  errors: {},
};
