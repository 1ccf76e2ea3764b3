import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmButton from '../../components/ConfirmButton';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import { useSignIns } from '../../hooks/queries/useFamily';
import { useAccount } from '../../hooks/useAccount';
import { formatDate } from '../../i18n/format';

export default function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const signIns = useSignIns();
  const end = (id: string): Promise<unknown> =>
    api.call('DELETE /me/sessions/:id', { params: { id } }).then(() => signIns.refetch());
  return (
    <Screen title={t('me.devices.title')}>
      <Loaded query={signIns}>
        {({ items }) => (
          <Rows>
            {items.map(({ id, deviceName, seenAt, current }) => {
              const title = deviceName || t('me.devices.unnamed');
              return (
                <Row
                  key={id}
                  icon="smartphone"
                  title={title}
                  detail={
                    current
                      ? t('me.devices.current')
                      : t('me.devices.seen', { date: formatDate(seenAt) })
                  }
                  action={
                    !current && (
                      <ConfirmButton
                        small
                        label={t('me.devices.end')}
                        sheet={{
                          title,
                          message: t('me.devices.endEffect'),
                          onConfirm: () => end(id),
                        }}
                      />
                    )
                  }
                />
              );
            })}
          </Rows>
        )}
      </Loaded>
    </Screen>
  );
}
