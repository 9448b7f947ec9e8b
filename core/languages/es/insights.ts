import type { insights as english } from '../en/insights';

export const insights: typeof english = {
  title: 'Observaciones',
  urgency: { now: 'Ahora', today: 'Hoy', review: 'Próxima revisión' },
  kinds: {
    low_not_rechecked: {
      title: 'Bajada sin nuevo control',
      step: 'Trate la bajada según el protocolo y repita la medición a los 15 minutos',
    },
    severe_low: { title: 'Glucosa muy baja', step: 'Informe al médico de la glucosa muy baja' },
    poor_meal_today: {
      title: 'Comió poco, riesgo de bajada',
      step: 'Ofrezca otro alimento, mida la glucosa y avise a enfermería',
    },
    fall_near_low: { title: 'Caída cerca de una bajada', step: 'Informe al médico de la caída y de la glucosa baja' },
    repeated_lows: { title: 'Bajadas repetidas', step: 'Revise el horario de las dosis y los tentempiés' },
    lows_after_poor_meals: {
      title: 'Bajadas tras comer poco',
      step: 'Pregunte al médico qué hacer cuando deja una comida',
    },
    overnight_lows: {
      title: 'Bajadas nocturnas',
      step: 'Mida la glucosa al acostarse e informe al médico de las bajadas nocturnas',
    },
    lows_at_time: {
      title: 'Bajadas a la misma hora',
      step: 'Mida la glucosa antes de esa hora y muestre el patrón al médico',
    },
    near_lows: { title: 'A menudo casi baja', step: 'Informe al médico de que la glucosa suele estar casi baja' },
    fall_near_low_pressure: {
      title: 'Caída cerca de una presión baja',
      step: 'Mida la presión en la cama y de pie, e informe al médico',
    },
    very_high: { title: 'Muy alta dos días seguidos', step: 'Busque signos de enfermedad e informe al médico' },
    sustained_high: { title: 'Alta dos veces en un día', step: 'Informe al médico de las lecturas altas' },
    highs_after_missed_doses: {
      title: 'Subidas tras dosis no tomadas',
      step: 'Averigüe por qué no toma las dosis e informe al médico',
    },
    no_recent_reading: { title: 'Sin glucosa reciente', step: 'Tome una lectura' },
    pressure_lows: {
      title: 'Presión baja repetida',
      step: 'Pregunte por mareos, repita la medición e informe al médico',
    },
    weight_change: { title: 'Cambio de peso', step: 'Vuelva a pesar y revise la dieta' },
    weight_loss: { title: 'Pérdida de peso importante', step: 'Comunique la pérdida de peso al médico y al dietista' },
    high_average: { title: 'Promedio alto', step: 'Revise con el médico los carbohidratos o la medicación' },
    glucose_shift: {
      title: 'Otra glucosa desde un cambio de medicación',
      step: 'Muestre al médico la glucosa antes y después del cambio',
    },
    doses_missed: {
      title: 'Dosis no tomadas a menudo',
      step: 'Averigüe por qué no toma las dosis y avise a enfermería',
    },
    poor_intake: { title: 'Come poco', step: 'Pregunte qué le dificulta comer y avise a enfermería o al dietista' },
    highs_at_time: {
      title: 'Subidas a la misma hora',
      step: 'Revise qué come antes de esa hora y muestre el patrón al médico',
    },
    highs_in_context: { title: 'Subidas en torno a las comidas', step: 'Revise las comidas y el patrón con el médico' },
    pressure_average: { title: 'Presión fuera de sus límites', step: 'Revise la presión arterial con el médico' },
    pressure_shift: {
      title: 'Otra presión desde un cambio de medicación',
      step: 'Muestre al médico la presión antes y después del cambio',
    },
    variability: { title: 'Glucosa muy variable', step: 'Muestre al médico las oscilaciones de la glucosa' },
    late_rechecks: {
      title: 'Sin control tras una bajada',
      step: 'Registre un nuevo control 15 minutos después de cada bajada',
    },
  },
  when: 'el {{date}} a las {{time}}',
  whenUncertain: 'a una hora incierta',
  contexts: { fasting: 'en ayunas', 'pre-meal': 'antes de comer', 'post-meal': 'después de comer' },
  changes: { started: 'Inicio de {{medicine}}', changed: 'Cambio de {{medicine}}', stopped: 'Fin de {{medicine}}' },
  evidence: {
    severeLow_one: 'Una lectura por debajo de {{threshold}}: {{reading}}.',
    severeLow_other: '{{count}} lecturas por debajo de {{threshold}}. La última fue {{reading}}.',
    repeatedLows: '{{lows}} lecturas por debajo de {{limit}} en 14 días. La más baja fue {{reading}}.',
    lowNotRechecked: 'La glucosa fue {{reading}}, sin lecturas desde entonces.',
    lateRechecks_one: 'No consta un control en la hora siguiente a {{reading}}.',
    lateRechecks_other: 'En {{count}} bajadas no consta un control en la hora siguiente.',
    nearLows: '{{near}} de {{checks}} controles estuvieron entre {{from}} y {{to}}, con {{medicines}}.',
    noRecentReading: 'Sin lecturas de glucosa desde hace {{days}} días. La última fue {{reading}}.',
    noReadingYet: 'Aún no se ha registrado ninguna lectura de glucosa.',
    highAverage_one: 'La única lectura en 14 días fue {{mean}}. El límite es {{limit}}.',
    highAverage_other: 'El promedio de {{count}} lecturas es {{mean}}. El límite es {{limit}}.',
    sustainedHigh: 'Por encima de {{threshold}} dos veces en 24 horas; la última, {{reading}}.',
    veryHigh: 'Por encima de {{threshold}} dos días seguidos; el último, el {{date}}. La más alta fue {{highest}}.',
    variability:
      '{{readings}} lecturas fueron de {{lowest}} a {{highest}}. La variabilidad es del {{variation}} %; el objetivo habitual es {{goal}} % o menos.',
    atTime: {
      low: 'De {{from}} a {{to}}, {{hits}} de {{exposed}} controles fueron bajos, frente a {{otherHits}} de {{others}} a otras horas.',
      high: 'De {{from}} a {{to}}, {{hits}} de {{exposed}} controles superaron {{threshold}}, frente a {{otherHits}} de {{others}} a otras horas.',
    },
    inContext: '{{hits}} de {{exposed}} controles {{context}} superaron {{threshold}}, frente a {{otherHits}} de los otros {{others}}.',
    lowsAfterPoorMeals:
      'Hubo una bajada tras {{hits}} de {{exposed}} comidas en las que tomó menos de la mitad, frente a {{otherHits}} de las otras {{others}}.',
    poorMealToday: '{{meal}}: comió el {{eaten}} %, en tratamiento con {{medicines}}.',
    poorIntake: 'Comió menos de la mitad en {{poor}} de {{days}} días registrados.',
    dosesMissed: '{{medicine}}: {{untaken}} de {{due}} dosis perdidas o rechazadas.',
    otherMedicines_one: 'Hay otro medicamento que a menudo no toma.',
    otherMedicines_other: 'Hay otros {{count}} medicamentos que a menudo no toma.',
    highsAfterMissedDoses:
      '{{hits}} de {{exposed}} controles tras una dosis para la diabetes perdida o rechazada superaron {{threshold}}, frente a {{otherHits}} de los otros {{others}}.',
    shift: {
      glucose: '{{change}} el {{date}}. La glucosa promedió {{before}} antes y {{since}} después.',
      bp: '{{change}} el {{date}}. La presión sistólica promedió {{before}} antes y {{since}} después.',
    },
    fallNear: 'Se notificó una caída {{when}}, a {{minutes}} min de una lectura de {{value}}.',
    pressureAverage: 'El promedio de {{readings}} lecturas es {{mean}}. Los límites son de {{low}} a {{high}}.',
    pressureLows: '{{lows}} lecturas por debajo de {{limit}} en 14 días. La más baja fue {{reading}}.',
    weightChange: '{{change}} en 7 días, hasta {{weight}} el {{date}}. El límite es {{limit}}.',
    weightLoss: 'Bajó un {{percent}} % en {{days}} días, de {{earlier}} a {{latest}}.',
  },
  errors: {},
};
