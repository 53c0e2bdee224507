import { CommandError, runCommand } from './lib/cli';
import { selectProject } from './lib/project';

const USAGE = 'Usage: npm run moderator:grant -- <email or uid> [--revoke]';

await runCommand(async () => {
  const commandArguments = process.argv.slice(2);
  const isModerator = !commandArguments.includes('--revoke');
  const [emailOrUid, ...unknownArguments] = commandArguments.filter((text) => text !== '--revoke');
  if (!emailOrUid || emailOrUid.startsWith('-') || unknownArguments.length > 0)
    throw new CommandError(USAGE);

  const projectId = selectProject();
  const { findUserByEmailOrUid } = await import('../functions/src/moderation/accountLookup');
  const { setModeratorRole } = await import('../functions/src/moderation/moderators');
  const user = await findUserByEmailOrUid(emailOrUid);
  if (!user) throw new CommandError(`No account matches "${emailOrUid}" in project ${projectId}.`);

  const hasChanged = await setModeratorRole(user.uid, isModerator, new Date());
  const role = isModerator ? 'a moderator' : 'not a moderator';
  console.log(
    `${emailOrUid} is ${hasChanged ? 'now' : 'already'} ${role} in project ${projectId}.`,
  );
});
