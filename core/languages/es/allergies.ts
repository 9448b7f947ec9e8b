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
  title: 'Alergias',
  add: 'Añadir alergia',
  edit: 'Editar alergia',
  saved: 'Alergia guardada',
  allergen: 'Alérgeno',
  allergenHint: 'Un medicamento, un grupo de medicamentos, un alimento u otra cosa',
  reaction: 'Reacción',
  reactionHint: 'Qué ocurrió, si se sabe',
  severityLabel: 'Gravedad',
  suggestions: 'Sugerencias',
  readAs: 'Se comprueba como: {{names}}',
  notRecognised: 'No reconocido',
  notRecognisedHelp:
    'Puede guardarlo, pero los medicamentos quedarán sin comprobar frente a «{{words}}». Revise la ortografía y ponga los detalles en Reacción.',
  saysNone: 'Esto indica que no hay alergias. Cierre el formulario y elija «Sin alergias conocidas».',
  conflictsWith: 'Conflicto con {{names}}',
  conflictsHelp: 'Es un medicamento actual. Consulte al médico antes de la próxima dosis.',
  cautionWith: 'Precaución con {{names}}',
  recorded: 'Registrada el {{date}}',
  remove: 'Eliminar alergia',
  removeTitle: '¿Eliminar {{allergen}}?',
  removeMessage:
    'Los medicamentos dejarán de comprobarse frente a ella. Quedará registrado quién la eliminó y por qué.',
  removed: 'Alergia eliminada',
  summary: 'Alergias: {{names}}',
  noneKnown: 'Sin alergias conocidas',
  noneKnownHelp: 'Alguien preguntó y no había ninguna. Añádala en cuanto sepa de alguna.',
  noneRecorded: 'Alergias sin registrar',
  noneRecordedHelp: 'Pregunte al paciente o a su tutor. Hasta entonces no hay con qué comprobar los medicamentos.',
  notAsked: 'Marcar como sin preguntar',
  notLoaded: 'Alergias sin cargar',
  check: {
    block: 'Conflicto de alergia',
    caution: 'Precaución por alergia',
    unchecked: 'Sin comprobar',
    clear: 'Sin conflicto con las alergias registradas',
    additives: 'Los colorantes y excipientes varían según el fabricante y no se comprueban.',
    unknownMedicine: 'El catálogo no sabe todo lo que contiene este medicamento. Compárelo usted con las alergias.',
    unknownAllergies: 'No se reconoce: {{names}}. Compárelo usted con este medicamento.',
    offline:
      'No hay conexión: los nombres solo se compararon en este dispositivo. Se comprobará de nuevo al sincronizar.',
    notLoaded: 'Las alergias de este paciente no se han cargado. Se comprobará de nuevo al sincronizar.',
    askFirst: 'Pregunte por las alergias antes de la primera dosis.',
  },
  drugs: {
    lookUp: 'Consultar un medicamento',
    search: 'Buscar medicamentos',
    searchHint: 'Escriba el nombre genérico o la marca, como figura en la etiqueta.',
    useTyped: 'Usar «{{name}}»',
    asTyped: 'Tal como se escribió',
    notListed: 'No está en el catálogo: no se puede comprobar del todo',
    noMatch: 'Ningún medicamento coincide. Revise la ortografía.',
    precautions: 'Precauciones',
    noPrecautions:
      'El catálogo no tiene precauciones para este medicamento. Lea el prospecto o pregunte a la farmacia.',
    partlyKnown: 'Parte de este nombre no está en el catálogo. Estas precauciones cubren: {{names}}.',
    contains: 'Contiene',
    classes: 'Grupo',
    brands: 'Marcas',
    code: 'RxCUI',
    unreviewed: 'Escrito por un modelo de IA, sin revisión farmacéutica. Prevalecen el prospecto y el médico.',
    notice:
      'Las precauciones y las reglas de alergia las escribió un modelo de IA y no las ha revisado ningún farmacéutico. No son completas: prevalecen el prospecto y el médico.',
    // NLM asks for this wording, so it is not translated.
    credit:
      'This product uses publicly available data courtesy of the U.S. National Library of Medicine (NLM), National Institutes of Health, Department of Health and Human Services; NLM is not responsible for the product and does not endorse or recommend this or any other product.',
  },
  errors: { allergy_removed: 'Alguien ha eliminado esta alergia. Añádala de nuevo si sigue vigente' },
};
