import { eq } from 'drizzle-orm';
import { Failure, type ErrorReply } from '../../../contract/errors';
import { DAY } from '../../../contract/time';
import type { Context } from '../../../server/context';
import { schools } from '../../../server/db/schema/schools';
import { hashOfSchoolKey, schoolWithCode } from '../../../server/schools/schools';
import { keyedHash } from '../../../server/secrets';
import { samplePdf, samplePortrait } from './sampleFiles';

export const demoSchool = { name: 'Collège de démonstration', code: 'DEMO', country: 'BF' };
export const DEMO_STUDENT_NUMBER = '00417';

const subjects = [
  ['Mathématiques', 5],
  ['Français', 5],
  ['Physique-chimie', 4],
  ['SVT', 3],
  ['Histoire-géographie', 3],
  ['Anglais', 3],
] as const;

/** Plays the demo school's software, through the same API as a real one. */
export class DemoSchoolPlatform {
  private constructor(
    private readonly serverUrl: string,
    private readonly key: string,
  ) {}

  /** Sets the same key each time, so that no use locks another out. */
  static async connect(ctx: Context, serverUrl: string): Promise<DemoSchoolPlatform> {
    const { id } = await schoolWithCode(ctx, demoSchool.code);
    const key = `lsk_${keyedHash(ctx, 'demo school', id)}`;
    await ctx.db
      .update(schools)
      .set({ keyHash: hashOfSchoolKey(key) })
      .where(eq(schools.id, id));
    return new DemoSchoolPlatform(serverUrl, key);
  }

  async call<Result>(method: string, path: string, body?: object): Promise<Result> {
    const reply = await fetch(`${this.serverUrl}/school${path}`, {
      method,
      headers: { authorization: `Bearer ${this.key}` },
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    const result = await reply.json();
    if (reply.ok) return result as Result;
    const { code, details } = (result as ErrorReply).error;
    throw new Failure(code, details);
  }

  async sendSampleRecords(studentNumber: string, name: string): Promise<void> {
    const daysAgo = (days: number): string =>
      new Date(Date.now() - days * DAY).toISOString().slice(0, 10);
    const startYear = Number(daysAgo(212).slice(0, 4));
    const periods = [
      [startYear - 1, 'T2'],
      [startYear - 1, 'T3'],
      [startYear, 'T1'],
    ] as const;
    const fileKey = await this.upload(studentNumber, samplePdf('Document de demonstration'));

    await this.call('PUT', '/report-cards', {
      items: periods.map(([year, term], period) => ({
        studentNumber,
        year: `${year}-${year + 1}`,
        term,
        subjects: subjects.map(([subject, coefficient], index) => ({
          name: subject,
          coefficient,
          mark: 7 + ((index * 5 + 4) % 8) + period * 1.25,
        })),
        rank: 24 - period * 8,
        classSize: 62,
        remark: 'Travail régulier. Continuez ainsi.',
        fileKey,
      })),
    });
    await this.call('PUT', '/attendance', {
      items: Array.from({ length: 30 }, (_, day) => ({
        studentNumber,
        date: daysAgo(day),
        status: day % 14 === 3 ? 'absent' : day === 8 ? 'late' : 'present',
      })),
    });
    await this.call('PUT', '/documents', {
      items: [
        {
          studentNumber,
          reference: 'enrolment',
          title: 'Certificat de scolarité',
          kind: 'certificate',
          fileKey,
        },
      ],
    });
    await this.call('PUT', '/student-cards', {
      items: [
        {
          studentNumber,
          name,
          className: '3e B',
          validUntil: `${startYear + 1}-08-31`,
          photoKey: await this.upload(studentNumber, await samplePortrait()),
        },
      ],
    });
  }

  private async upload(studentNumber: string, file: File): Promise<string> {
    const form = new FormData();
    form.set('studentNumber', studentNumber);
    form.set('file', file);
    return (await this.call<{ fileKey: string }>('POST', '/files', form)).fileKey;
  }
}
