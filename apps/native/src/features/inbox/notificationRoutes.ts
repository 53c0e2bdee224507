import { NOTIFICATION_TEMPLATES } from '@jabstep/shared';
import type { NotificationMessage } from '../../lib/notifier';
import { createLinkAction, createPushAction } from '../../lib/routes';

export function createNotificationAction({ kind, subjectId }: NotificationMessage) {
  const { subject } = NOTIFICATION_TEMPLATES[kind];
  if (subject === 'standing') return createPushAction('Standing', undefined);
  if (subject === 'group') return createPushAction('Group', { groupId: subjectId });
  return createLinkAction({ kind: subject, id: subjectId });
}
