import { runOnDatabase } from '../command';
import { enrolStaff } from '../console/members';

await runOnDatabase(async db => {
  const [email, ...names] = process.argv.slice(2);
  if (!email || names.length === 0)
    throw new Error('Usage: npm run admin:create -- <e-mail> <name>');
  const admin = await enrolStaff(db, { email, name: names.join(' '), role: 'admin' });
  return `${admin.email} can now sign in at /console`;
});
