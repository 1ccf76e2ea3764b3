import type { Settings } from '../settings';
import { appStore } from './appStore';
import { directoryStore, type FileStore } from './fileStore';
import { googlePlay } from './googlePlay';
import { smtpMail, type Mail } from './mail';
import { chatCompletions, type LanguageModel } from './model';
import { mtnMomo } from './mtnMomo';
import type { Payouts } from './payouts';
import { s3Store } from './s3Store';
import { kannelSms, type Sms } from './sms';
import type { Store } from './stores';

/** A missing gateway makes its feature say that it is unavailable. */
export interface Gateways {
  mail?: Mail;
  sms?: Sms;
  stores: { google?: Store; apple?: Store };
  payouts?: Payouts;
  files?: FileStore;
  model?: LanguageModel;
}

export function realGateways(settings: Settings, now: () => Date): Gateways {
  const { SMTP_URL, KANNEL_URL, FILES_DIRECTORY, MODEL_URL } = settings;
  const bucket = s3Store(settings);
  if (bucket && FILES_DIRECTORY)
    throw new Error('Set FILES_DIRECTORY or the S3 settings, not both');
  return {
    mail: SMTP_URL ? smtpMail(SMTP_URL, settings.OPERATOR_EMAIL) : undefined,
    sms: KANNEL_URL ? kannelSms(KANNEL_URL) : undefined,
    stores: { google: googlePlay(settings, now), apple: appStore(settings, now) },
    model: MODEL_URL
      ? chatCompletions(MODEL_URL, { key: settings.MODEL_KEY, name: settings.MODEL_NAME })
      : undefined,
    payouts: mtnMomo(settings, now),
    files: FILES_DIRECTORY ? directoryStore(FILES_DIRECTORY) : bucket,
  };
}
