import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../contract/limits';
import { firstName } from '../../../contract/rules/text';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import CodeEntry from '../../components/CodeEntry';
import DigitCells from '../../components/DigitCells';
import Notice from '../../components/Notice';
import ProfileList from '../../components/ProfileList';
import Screen from '../../components/Screen';
import Sheet from '../../components/Sheet';
import SignOutButton from '../../components/SignOutButton';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useAccount, useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';

export default function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { pin, api } = useAccount();
  const { name, holderId } = useUser();
  const [sentTo, setSentTo] = useState<string>();
  const open = useAction((digits: string) => pin.open(digits), 'inline');
  const requestCode = async (): Promise<void> =>
    setSentTo((await api.call('POST /me/pin/reset-code', {})).sentTo);
  const forgot = useAction(requestCode);

  return (
    <Screen>
      <Stack align="center">
        <Avatar name={name} size={72} />
        <Text variant="title" role="heading" centered>
          {firstName(name)}
        </Text>
        <Text centered>{t('family.pin.enter')}</Text>
      </Stack>
      <DigitCells
        secret
        label={t('family.pin.title')}
        digits={limits.pinDigits}
        problem={open.problem}
        onFilled={open.run}
      />
      <Button look="plain" label={t('family.pin.forgot')} busy={forgot.busy} onPress={forgot.run} />
      <ProfileList />
      {!holderId && <SignOutButton />}
      {sentTo && (
        <Sheet title={t('family.pin.forgot')} onClose={() => setSentTo(undefined)}>
          {!holderId && <Notice tone="warning" message={t('family.pin.resetPause')} />}
          <CodeEntry sentTo={sentTo} onCode={code => pin.reset(code)} onResend={requestCode} />
        </Sheet>
      )}
    </Screen>
  );
}
