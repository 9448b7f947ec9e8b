import { before } from '../../core/time/instants';
import { TOKEN_IDLE_LIMIT } from '../access/tokens';
import { prepared } from '../database/queries';
import type { Sweep } from '../services';

const expiredCode = prepared((db, now: string) =>
  db.selectFrom('signInCode').select('email').where('expiresAt', '<=', now).limit(1),
);

/** Anyone can ask for a code, so expired ones must not pile up. Dead tokens go with them. */
export const sweepAccounts: Sweep = async ({ db, now, commit }) => {
  if (!(await expiredCode(db, now())).length) return;
  await commit(null, async (write) => {
    await write.db.deleteFrom('signInCode').where('expiresAt', '<=', write.now).execute();
    await write.db
      .deleteFrom('token')
      .where('kind', 'in', ['code', 'password'])
      .where('lastUsedAt', '<', before(write.now, TOKEN_IDLE_LIMIT))
      .execute();
  });
};
