import type { TFunction } from 'i18next';
import { randomInt } from 'node:crypto';
import type { ServerInfo } from '../../core/accounts/schema';
import { Refusal } from '../../core/api/refusal';
import { SECOND } from '../../core/time/instants';
import { logFailure } from '../log';

export interface CodeDelivery {
  codesGoTo: ServerInfo['codesGoTo'];
  sendCode: (email: string, code: string, t: TFunction) => Promise<void>;
}

export const randomCode = (): string => String(randomInt(1_000_000)).padStart(6, '0');

export const toTerminal: CodeDelivery = {
  codesGoTo: 'terminal',
  sendCode: async (email, code) => console.log(`Sign-in code for ${email} ${code}`),
};

const MAIL_TIMEOUT = 5 * SECOND;

export async function byEmail(url: string, from: string): Promise<CodeDelivery> {
  const { createTransport } = await import('nodemailer');
  const timeouts = { connectionTimeout: MAIL_TIMEOUT, greetingTimeout: MAIL_TIMEOUT, socketTimeout: MAIL_TIMEOUT };
  const transport = createTransport({ url, ...timeouts });
  return {
    codesGoTo: 'email',
    async sendCode(to, code, t) {
      try {
        const text = t('common.mail.codeBody', { code });
        await transport.sendMail({ from, to, subject: t('common.mail.codeSubject'), text });
      } catch (error) {
        logFailure('Sending mail', error);
        throw new Refusal('mail_failed', { status: 503 });
      }
    },
  };
}
