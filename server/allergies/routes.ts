import { checkAllergies } from '../../core/allergies/check';
import type { Allergy } from '../../core/allergies/schema';
import { explainConflict } from '../../core/allergies/wording';
import { calls } from '../../core/api/calls';
import { searchDrugs } from '../../core/drugs/search';
import { fold } from '../../core/text/fold';
import { notFound } from '../access/gate';
import { onChange, onCreate, onList, wholeList, type RecordContext } from '../http/recordRoutes';
import { onRequest, type Route } from '../http/route';
import { recheckMedications } from '../medicines/recheck';

async function afterChange(allergy: Allergy, context: RecordContext, editedAllergyId?: string): Promise<void> {
  const patient = await context.write.lockPatient(allergy.patientId);
  if (!patient) throw notFound();
  // Also on a removal: an empty list must not bring back an answer that the allergy contradicted.
  const updated = await context.write.update('patient', patient, { noKnownAllergies: false });
  await recheckMedications(context, updated, editedAllergyId);
}

export const allergyRoutes: Route[] = [
  onRequest(calls.searchDrugs, async ({ query, language }) => wholeList(searchDrugs(query.q, language))),

  onRequest(calls.checkAllergens, async ({ body, t, language }) => {
    const allergies = body.allergens.map((allergen) => ({ allergen }));
    const { verdict, conflicts, unknownAllergies, unknownMedicine } = checkAllergies(allergies, {
      name: body.medicine,
    });
    return {
      verdict,
      reasons: conflicts.map((conflict) => {
        const { allergy, level, why, ingredient } = conflict;
        return {
          allergen: allergy.allergen,
          level,
          why,
          ingredient,
          message: explainConflict(conflict, { t, language }),
        };
      }),
      unknownAllergens: unknownAllergies.map(({ allergen }) => allergen),
      unknownMedicine,
    };
  }),

  onList(calls.listAllergies, (query) => query.where('removedAt', 'is', null)),

  onCreate(calls.addAllergy, { after: afterChange }),

  onChange(calls.editAllergy, {
    after(allergy, previous, context) {
      const isAnotherRisk =
        fold(allergy.allergen) !== fold(previous.allergen) || allergy.severity !== previous.severity;
      return afterChange(allergy, context, isAnotherRisk ? allergy.id : undefined);
    },
  }),

  onChange(calls.removeAllergy, { after: (allergy, _previous, context) => afterChange(allergy, context) }),
];
