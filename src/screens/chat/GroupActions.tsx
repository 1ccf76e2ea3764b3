import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reply } from '../../../contract/api';
import PromptSheet from '../../components/PromptSheet';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Section from '../../components/Section';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';

export default function GroupActions({
  schoolGroups,
}: Pick<Reply<'GET /threads'>, 'schoolGroups'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { api } = account;
  const [asking, setAsking] = useState<'create' | 'join'>();
  const close = (): void => setAsking(undefined);

  async function enter(
    joining: Promise<{ id: string }>,
    screen: 'Thread' | 'Group',
  ): Promise<void> {
    const { id } = await joining;
    await account.refresh('GET /threads');
    navigation.navigate(screen, { threadId: id });
  }

  const joinSchool = useAction((id: string) =>
    enter(api.call('POST /schools/:id/group', { params: { id } }), 'Thread'),
  );
  return (
    <Section title={t('chat.groups.title')} hint={t('chat.groups.hint')}>
      <Rows>
        {schoolGroups.map(({ id, name }) => (
          <Row
            key={id}
            icon="school"
            title={t('chat.groups.joinSchool')}
            detail={name}
            onPress={() => joinSchool.run(id)}
          />
        ))}
        <Row icon="plus" title={t('chat.groups.create')} onPress={() => setAsking('create')} />
        <Row icon="keyRound" title={t('chat.groups.join')} onPress={() => setAsking('join')} />
        <Row
          icon="ban"
          title={t('chat.blocks.title')}
          onPress={() => navigation.navigate('Blocked')}
        />
      </Rows>
      {asking === 'create' && (
        <PromptSheet
          title={t('chat.groups.create')}
          label={t('chat.groups.name')}
          onSubmit={name => enter(api.call('POST /groups', { body: { name } }), 'Group')}
          onClose={close}
        />
      )}
      {asking === 'join' && (
        <PromptSheet
          title={t('chat.groups.join')}
          label={t('chat.groups.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmit={code => enter(api.call('POST /groups/join', { body: { code } }), 'Thread')}
          onClose={close}
        />
      )}
    </Section>
  );
}
