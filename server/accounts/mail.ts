import type { TFunction } from 'i18next';
import type { ServerInfo } from '../../core/accounts/schema';
import { Refusal, type RefusalCode } from '../../core/api/refusal';
import { SECOND } from '../../core/time/instants';
import { logFailure } from '../log';

export interface Mail {
  codesGoTo: ServerInfo['codesGoTo'];
  sendCode: (email: string, code: string, t: TFunction) => Promise<void>;
  /** Absent on a server without mail. */
  sendInvitation?: (email: string, t: TFunction) => Promise<void>;
}

export const toTerminal: Mail = {
  codesGoTo: 'terminal',
  sendCode: async (email, code) => console.log(`Sign-in code for ${email} ${code}`),
};

const MAIL_TIMEOUT = 5 * SECOND;

/** Anyone may create a facility, so no message carries text that a user wrote. */
export async function byEmail(url: string, from: string): Promise<Mail> {
  const { createTransport } = await import('nodemailer');
  const timeouts = { connectionTimeout: MAIL_TIMEOUT, greetingTimeout: MAIL_TIMEOUT, socketTimeout: MAIL_TIMEOUT };
  const transport = createTransport({ url, ...timeouts });

  async function send(to: string, subject: string, text: string, failure: RefusalCode): Promise<void> {
    try {
      await transport.sendMail({ from, to, subject, text });
    } catch (error) {
      logFailure('Sending mail', error);
      throw new Refusal(failure, { status: 503 });
    }
  }

  return {
    codesGoTo: 'email',
    sendCode: (to, code, t) =>
      send(to, t('common.mail.codeSubject'), t('common.mail.codeBody', { code }), 'mail_failed'),
    sendInvitation: (to, t) =>
      send(to, t('common.mail.invitationSubject'), t('common.mail.invitationBody'), 'invitation_not_mailed'),
  };
}
