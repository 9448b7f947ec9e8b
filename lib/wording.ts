import { getCalendars } from 'expo-localization';
import { createContext, useContext } from 'react';
import { wordingFor, type FacilityConventions, type Wording } from '../core/languages/wording';

/** Stands in for the facility's conventions until someone signs in. */
export const PHONE_CONVENTIONS: FacilityConventions = {
  timeZone: getCalendars()[0]?.timeZone ?? 'UTC',
  glucoseUnit: 'mg/dL',
  weightUnit: 'kg',
};

export const WordingContext = createContext(wordingFor('en', PHONE_CONVENTIONS));

export const useWording = (): Wording => useContext(WordingContext);
