import { createTransport } from 'nodemailer';
import { SECOND } from '../../contract/time';

export interface Mail {
  send(message: { to: string; subject: string; text: string }): Promise<void>;
}

export function smtpMail(url: string, fromAddress: string): Mail {
  const transport = createTransport({
    url,
    connectionTimeout: 8 * SECOND,
    greetingTimeout: 8 * SECOND,
    socketTimeout: 15 * SECOND,
  });
  return {
    async send(message) {
      await transport
        .sendMail({ ...message, from: { name: 'Lonsira', address: fromAddress } })
        .catch((error: { code?: string; responseCode?: number }) => {
          // A mail server's own words quote the address, which must stay out of the logs.
          throw new Error(`SMTP failed: ${error.code} ${error.responseCode ?? ''}`);
        });
    },
  };
}
