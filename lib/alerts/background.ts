import { languageFor, i18n } from '../../core/languages';
import { wordingFor, type Wording } from '../../core/languages/wording';
import { reportFault } from '../crashReports';
import { isRefusal } from '../problems';
import { facilityNow } from '../session';

export const wordingNow = (): Wording => wordingFor(languageFor(i18n.language), facilityNow());

/** For a call that nobody waits on. A refusal or a lost connection is expected, and is mended by the next attempt. */
export const succeeds = (call: Promise<unknown>): Promise<boolean> =>
  call.then(
    () => true,
    (error: unknown) => {
      if (!isRefusal(error)) reportFault(error);
      return false;
    },
  );
