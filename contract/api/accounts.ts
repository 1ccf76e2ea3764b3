import { z } from 'zod';
import { limits } from '../limits';
import { exams, languages, lmdLevels, roles } from '../schooling';
import {
  countryCode,
  errorCode,
  grade,
  instant,
  line,
  nothing,
  optionalText,
  text,
} from './fields';
import type { Routes } from './route';

const a11y = z.object({
  largeText: z.boolean().default(false),
  highContrast: z.boolean().default(false),
  audio: z.boolean().default(false),
  extraTime: z.boolean().default(false),
});

const profile = z.object({
  role: z.enum(roles),
  name: line(limits.nameLength, { empty: 'name_missing', tooLong: 'name_too_long' }),
  country: countryCode,
  grade: grade.nullable(),
  lmdLevel: z.enum(lmdLevels).nullable(),
  targetExam: z.enum(exams).nullable(),
  language: z.enum(languages),
  a11y,
});

export const profileEdit = profile.partial();

export const user = profile.extend({
  id: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** Null until the profile is set up. */
  role: profile.shape.role.nullable(),
  name: z.string(),
  country: z.string().nullable(),
  /** Set on a family profile. */
  holderId: z.string().nullable(),
  profileCount: z.int(),
  /** Changes with the PIN, and is null without one. */
  pinId: z.string().nullable(),
  creditBalance: z.int(),
  referralCode: z.string(),
  createdAt: instant,
});

export const typedContact = z.object({
  identifier: text(254).meta({ description: 'A mobile number or an e-mail address' }),
  country: countryCode.optional(),
  language: z.enum(languages).default('fr'),
});

export const typedCode = text(20);
export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });

const verification = typedContact.extend({
  code: typedCode,
  referralCode: optionalText(1000).default(''),
  deviceName: optionalText(100).default(''),
  /** After `account_dormant`: leave the old account and take the number for a new one. */
  startFresh: z.boolean().default(false),
});

export type A11y = z.output<typeof a11y>;
export type ProfileEdit = z.output<typeof profileEdit>;
export type User = z.output<typeof user>;
export type Tokens = z.output<typeof tokens>;
export type Verification = z.output<typeof verification>;

export const accountRoutes = {
  'POST /auth/request-code': {
    summary: 'Send a sign-in code',
    access: 'public',
    body: typedContact,
    reply: z.object({
      sentTo: z.string(),
      /** What is left of today's SMS goes to existing accounts. Every caller is told the same. */
      membersOnly: z.boolean(),
    }),
  },
  'POST /auth/verify': {
    summary: 'Sign in with a code',
    access: 'public',
    body: verification,
    reply: tokens.extend({ isNew: z.boolean(), user, referralRefusal: errorCode.optional() }),
  },
  'POST /auth/refresh': {
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: z.object({ refreshToken: text(1000) }),
    reply: tokens,
  },
  'POST /auth/sign-out': { summary: 'End this sign-in', beforePin: true, reply: nothing },
  'GET /me': { summary: 'Read my account', beforePin: true, reply: user },
  'PATCH /me': { summary: 'Edit my profile', body: profileEdit, reply: user },
} satisfies Routes;
