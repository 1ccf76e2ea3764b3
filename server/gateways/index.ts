import type { Settings } from '../settings';
import { directoryStore, type FileStore } from './fileStore';
import { smtpMail, type Mail } from './mail';
import type { Payouts } from './payouts';
import { kannelSms, type Sms } from './sms';
import type { Store } from './stores';

/** A missing gateway makes its feature say that it is unavailable. */
export interface Gateways {
  mail?: Mail;
  sms?: Sms;
  stores: { google?: Store; apple?: Store };
  payouts?: Payouts;
  files?: FileStore;
}

export function realGateways(settings: Settings): Gateways {
  const { SMTP_URL, KANNEL_URL } = settings;
  return {
    mail: SMTP_URL ? smtpMail(SMTP_URL, settings.OPERATOR_EMAIL) : undefined,
    sms: KANNEL_URL ? kannelSms(KANNEL_URL) : undefined,
    stores: {},
    files: settings.FILES_DIRECTORY ? directoryStore(settings.FILES_DIRECTORY) : undefined,
  };
}
