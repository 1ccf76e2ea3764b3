import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import { useBlocks } from '../../hooks/queries/useChat';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';

export default function BlockedScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const blocks = useBlocks();
  const unblock = useAction((id: string) =>
    api.call('DELETE /blocks/:id', { params: { id } }).then(() => blocks.refetch()),
  );
  return (
    <Screen title={t('chat.blocks.title')}>
      <Loaded query={blocks}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="ban" title={t('chat.blocks.none')} hint={t('chat.blocks.noneHint')} />
          ) : (
            <Rows>
              {items.map(({ id, name }) => (
                <Row
                  key={id}
                  leading={<Avatar name={name} />}
                  title={name}
                  action={
                    <Button
                      small
                      look="outline"
                      label={t('chat.blocks.unblock')}
                      onPress={() => unblock.run(id)}
                    />
                  }
                />
              ))}
            </Rows>
          )
        }
      </Loaded>
    </Screen>
  );
}
