import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Field from '../../components/Field';
import LeaveGuard from '../../components/LeaveGuard';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useAction } from '../../hooks/useAction';

interface Props {
  title: string;
  intro: string;
  secondLabel: string;
  secondHint: string;
  initial?: [schoolCode: string, second: string];
  onSubmit(schoolCode: string, second: string): Promise<void>;
}

const asCode = { autoCapitalize: 'characters', autoCorrect: false } as const;

/** Asks for a school's code, and for the code that names one of its pupils. */
export default function TwoCodesForm({
  title,
  intro,
  secondLabel,
  secondHint,
  initial = ['', ''],
  onSubmit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [schoolCode, setSchoolCode] = useState(initial[0]);
  const [second, setSecond] = useState(initial[1]);
  const submit = useAction(() => onSubmit(schoolCode, second).then(navigation.goBack), 'inline');
  const aboutSchool = submit.problem === t('errors.school_not_found');
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('common.confirm')}
          disabled={!schoolCode.trim() || !second.trim()}
          busy={submit.busy}
          onPress={submit.run}
        />
      }
    >
      <Text>{intro}</Text>
      <Field
        {...asCode}
        label={t('school.schoolCode')}
        hint={t('school.schoolCodeHint')}
        value={schoolCode}
        onChangeText={setSchoolCode}
        problem={aboutSchool ? submit.problem : undefined}
      />
      <Field
        {...asCode}
        label={secondLabel}
        hint={secondHint}
        value={second}
        onChangeText={setSecond}
        problem={aboutSchool ? undefined : submit.problem}
      />
      <LeaveGuard unsaved={!submit.busy && (schoolCode !== initial[0] || second !== initial[1])} />
    </Screen>
  );
}
