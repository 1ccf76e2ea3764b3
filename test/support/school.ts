import { samplePdf, samplePortrait } from '../../dev/server/demo/sampleFiles';
import { createSchool } from '../../server/schools/schools';
import { Client } from './client';

export function formOf(fields) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.set(name, value));
  return form;
}

export const reportCard = (fields = {}) => ({
  studentNumber: '00417',
  year: '2026-2027',
  term: 'T1',
  subjects: [{ name: 'Mathématiques', mark: 12 }],
  ...fields,
});

/** A school's platform, calling with its key. */
export class School extends Client {
  static async open(server, name = 'Collège Wend-Panga') {
    const { key, code, id } = await createSchool(server.ctx, { name, code: '', country: 'BF' });
    return new School(server.url, { server, accessToken: key, code, name, schoolId: id });
  }

  /** Gives the pupil's pending link. */
  askedBy(pupil, studentNumber = '00417') {
    return pupil.call('POST /school-links', { schoolCode: this.code, studentNumber });
  }

  confirm({ id, claimCode }) {
    return this.call(`POST /school/links/${id}/confirm`, { claimCode });
  }

  async linkPupil(pupil, studentNumber) {
    const link = await this.askedBy(pupil, studentNumber);
    await this.confirm(link);
    return link;
  }

  /** Gives what a parent sends to `POST /children`. */
  async invitation(studentNumber = '00417') {
    const { code } = await this.call('POST /school/child-link-codes', { studentNumber });
    return { schoolCode: this.code, childLinkCode: code };
  }

  async linkParent(parent, studentNumber) {
    return parent.call('POST /children', await this.invitation(studentNumber));
  }

  async upload(file, studentNumber = '00417') {
    return (await this.call('POST /school/files', formOf({ studentNumber, file }))).fileKey;
  }

  /** Sends rows that must all be accepted. */
  async send(records, ...items) {
    const { rejected } = await this.call(`PUT /school/${records}`, { items });
    if (rejected.length > 0) throw new Error(`${records}: ${JSON.stringify(rejected)}`);
  }

  /** Sends one record of each kind, and gives the keys of their files. */
  async sendRecords({ studentNumber = '00417', name = 'Awa Traoré', mark = 12 } = {}) {
    const now = this.server.ctx.now();
    const [reportKey, documentKey, photoKey] = await Promise.all(
      [samplePdf('Bulletin'), samplePdf('Certificat'), await samplePortrait()].map(file =>
        this.upload(file, studentNumber),
      ),
    );
    const subjects = [{ name: 'Mathématiques', mark }];
    await this.send('report-cards', reportCard({ studentNumber, subjects, fileKey: reportKey }));
    await this.send('attendance', { studentNumber, date: now.toISOString(), status: 'absent' });
    await this.send('documents', {
      studentNumber,
      reference: 'enrolment',
      title: 'Certificat de scolarité',
      fileKey: documentKey,
    });
    await this.send('student-cards', {
      studentNumber,
      name,
      className: '3e B',
      validUntil: `${now.getUTCFullYear() + 1}-08-31`,
      photoKey,
    });
    return { reportKey, documentKey, photoKey };
  }
}

/** A new school with its records of pupil 00417, who is linked, as is her parent. */
export async function linkedFamily(server) {
  const school = await School.open(server);
  const pupil = await server.signUp();
  const parent = await signUpParent(server);
  return {
    school,
    pupil,
    parent,
    ...(await school.sendRecords()),
    link: await school.linkPupil(pupil),
    parentLink: await school.linkParent(parent),
  };
}

export const signUpParent = server => server.signUp({ role: 'parent', name: 'Mariam Traoré' });
export const linksOf = async pupil => (await pupil.call('GET /school-links')).items;
export const recordsOf = async pupil => (await linksOf(pupil))[0].records;
export const childrenOf = async parent => (await parent.call('GET /children')).items;
export const signedUrl = async (viewer, fileKey) =>
  (await viewer.call(`GET /files/${fileKey}/link`)).url;

/** All that a phone in the browser has stored, file paths included, as one text. */
export async function storedOn(phone) {
  return JSON.stringify(await phone.context.storageState({ indexedDB: true }));
}
