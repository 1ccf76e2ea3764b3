import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import CodeCard from '../../components/CodeCard';
import ConfirmButton from '../../components/ConfirmButton';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useGroup } from '../../hooks/queries/useChat';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';

export default function GroupScreen({ route, navigation }: ScreenProps<'Group'>): ReactNode {
  const { t } = useTranslation();
  const { api, id: myId } = useAccount();
  const id = route.params.threadId;
  const group = useGroup(id);
  const renew = useAction(() =>
    api.call('POST /groups/:id/code', { params: { id } }).then(() => group.refetch()),
  );
  const remove = (userId: string): Promise<unknown> =>
    api.call('DELETE /groups/:id/members/:userId', { params: { id, userId } });

  return (
    <Screen title={group.data?.name ?? t('chat.groups.details')} onRefresh={group.refetch}>
      <Loaded query={group}>
        {({ name, code, creatorId, members }) => (
          <>
            {code && (
              <CodeCard
                label={t('chat.groups.code')}
                code={code}
                hint={t('chat.groups.codeHint')}
                invitation={t('chat.groups.invitation', { name, code })}
              >
                <Button
                  look="plain"
                  label={t('chat.groups.renew')}
                  busy={renew.busy}
                  onPress={renew.run}
                />
              </CodeCard>
            )}
            <Section title={t('chat.groups.members', { count: members.length })}>
              <Rows>
                {members.map(member => (
                  <Row
                    key={member.id}
                    leading={<Avatar name={member.name} />}
                    title={member.name}
                    detail={member.id === creatorId ? t('chat.groups.creator') : undefined}
                    action={
                      creatorId === myId &&
                      member.id !== myId && (
                        <ConfirmButton
                          small
                          label={t('chat.groups.remove')}
                          sheet={{
                            title: member.name,
                            message: t('chat.groups.removeEffect'),
                            onConfirm: () => remove(member.id).then(() => group.refetch()),
                          }}
                        />
                      )
                    }
                  />
                ))}
              </Rows>
            </Section>
            <ConfirmButton
              label={t('chat.groups.leave')}
              sheet={{
                title: name,
                message: t('chat.groups.leaveEffect'),
                onConfirm: () => remove(myId).then(() => navigation.popToTop()),
              }}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
