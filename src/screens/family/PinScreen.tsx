import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure } from '../../../contract/errors';
import { limits } from '../../../contract/limits';
import Button from '../../components/Button';
import DigitCells from '../../components/DigitCells';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useAccount, useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../store/toast';

export default function PinScreen({ navigation }: ScreenProps<'Pin'>): ReactNode {
  const { t } = useTranslation();
  const { pin } = useAccount();
  const { pinId, holderId } = useUser();
  const [first, setFirst] = useState<string>();

  const save = useAction(async (digits: string | null) => {
    setFirst(undefined);
    if (digits && digits !== first) throw new Failure('pin_mismatch');
    await pin.set(digits);
    showToast(t(digits ? 'family.pin.saved' : 'family.pin.removed'));
    navigation.goBack();
  }, 'inline');

  const prompt = t(first ? 'family.pin.repeat' : 'family.pin.choose');
  return (
    <Screen title={t('family.pin.title')}>
      <Text>{t(holderId ? 'family.pin.why' : 'family.pin.whyHolder')}</Text>
      <Section title={prompt}>
        <DigitCells
          key={prompt}
          secret
          label={prompt}
          digits={limits.pinDigits}
          problem={first ? undefined : save.problem}
          onFilled={first ? save.run : setFirst}
        />
      </Section>
      {pinId ? (
        <Button look="plain" label={t('family.pin.remove')} onPress={() => save.run(null)} />
      ) : (
        <Button look="plain" label={t('family.pin.later')} onPress={navigation.goBack} />
      )}
    </Screen>
  );
}
