import { CommandError, runCommand } from './lib/cli';
import { selectProject } from './lib/project';

const USAGE = 'Usage: npm run account:delete -- <email or uid> [--confirm]';

await runCommand(async () => {
  const [emailOrUid, ...flags] = process.argv.slice(2);
  if (!emailOrUid || emailOrUid.startsWith('-') || flags.some((flag) => flag !== '--confirm'))
    throw new CommandError(USAGE);

  const projectId = selectProject();
  const { eraseAccount } = await import('../functions/src/account/deletion');
  const { findUserByEmailOrUid } = await import('../functions/src/moderation/accountLookup');
  const user = await findUserByEmailOrUid(emailOrUid);
  if (!user) throw new CommandError(`No account matches "${emailOrUid}" in project ${projectId}.`);

  const account = `uid=${user.uid} email=${user.email ?? 'none'} in project ${projectId}`;
  if (!flags.includes('--confirm'))
    throw new CommandError(`Found ${account}. Add --confirm to delete it permanently.`);
  await eraseAccount(user.uid, new Date());
  console.log(`Deleted ${account}.`);
});
