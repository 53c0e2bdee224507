import { setStringAsync } from 'expo-clipboard';
import { useActionMutation, useActionQuery, useTask } from '../../lib/data/actions';
import { formatDate } from '../../lib/format';
import type { ScreenProps } from '../../lib/routes';
import { useServices } from '../../lib/services';
import { useShareLink } from '../../lib/useShareLink';
import { Button, IconButton } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { LinkQrCode } from '../../ui/LinkQrCode';
import { Panel } from '../../ui/Panel';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function GroupInviteScreen({ route }: ScreenProps<'GroupInvite'>) {
  const { groupId, groupName, isAdmin } = route.params;
  const { device } = useServices();
  const shareLink = useShareLink();
  const query = useActionQuery('getGroupInvite', { groupId }, { isTransient: true });
  const revocation = useActionMutation('revokeGroupInvites', () =>
    device.showToast('Earlier codes no longer work'),
  );
  const { mutate: copyCode } = useTask(
    (code: string) => setStringAsync(code),
    () => device.showToast('Code copied'),
  );
  const invite = query.data;
  return (
    <Screen
      title="Invite"
      footer={
        invite && (
          <Button
            label="Share invite link"
            icon="share-variant"
            onPress={() =>
              shareLink(`Join ${groupName} on Jabstep.`, { kind: 'invite', id: invite.code })
            }
          />
        )
      }
    >
      <QueryView query={query}>
        {({ code, expiresAt }) => (
          <>
            <Panel>
              <Text variant="label" color="dim">
                Code for {groupName}
              </Text>
              <Row justify="space-between">
                <Text variant="stat" selectable>
                  {code.slice(0, 4)}-{code.slice(4)}
                </Text>
                <IconButton
                  icon="content-copy"
                  color="action"
                  label="Copy code"
                  onPress={() => copyCode(code)}
                />
              </Row>
              <Text variant="caption" color="dim">
                Anyone with it can join until {formatDate(expiresAt)}.
              </Text>
            </Panel>
            <LinkQrCode label="Invite code" target={{ kind: 'invite', id: code }} />
            {isAdmin && (
              <Button
                label="Revoke and get a new code"
                variant="danger"
                size="small"
                isBusy={revocation.isPending}
                onPress={() => revocation.mutate({ groupId })}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
