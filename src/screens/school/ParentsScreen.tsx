import { useState, type ReactNode } from 'react';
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
import Text from '../../components/Text';
import { useSchoolLink } from '../../hooks/queries/useSchool';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { formatDate } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';

export default function ParentsScreen({ route }: ScreenProps<'Parents'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const link = useSchoolLink(route.params.linkId);
  const [issued, setIssued] = useState<{ code: string; expiresAt: string }>();
  const issue = useAction(async () =>
    setIssued(
      await account.api.call('POST /school-links/:id/child-link-code', {
        params: { id: route.params.linkId },
      }),
    ),
  );

  async function revoke(id: string): Promise<void> {
    await account.api.call('DELETE /parent-links/:id', { params: { id } });
    // Unused codes end with a revocation.
    setIssued(undefined);
    await account.refresh('GET /school-links');
  }

  return (
    <Screen title={t('school.parents.title')} onRefresh={link.refetch}>
      <Loaded query={link}>
        {({ schoolCode, parents = [] }) => (
          <>
            <Text>{t('school.parents.intro')}</Text>
            {issued ? (
              <CodeCard
                label={t('school.parents.code')}
                code={issued.code}
                hint={t('school.parents.codeTerms', {
                  schoolCode,
                  date: formatDate(issued.expiresAt),
                })}
                invitation={t('school.parents.invitation', { schoolCode, code: issued.code })}
              />
            ) : (
              <Button label={t('school.parents.issue')} busy={issue.busy} onPress={issue.run} />
            )}
            <Section
              title={t('school.parents.linked')}
              hint={parents.length > 0 ? undefined : t('school.parents.none')}
            >
              {parents.map(({ id, name }) => (
                <Rows key={id}>
                  <Row
                    leading={<Avatar name={name} />}
                    title={name}
                    action={
                      <ConfirmButton
                        small
                        label={t('school.parents.revoke')}
                        sheet={{
                          title: name,
                          message: t('school.parents.revokeEffect'),
                          onConfirm: () => revoke(id),
                        }}
                      />
                    }
                  />
                </Rows>
              ))}
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
