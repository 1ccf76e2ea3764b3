import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SchoolLink, StudentRecords } from '../../../contract/api/school';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import { details } from '../../i18n/format';
import Portrait from './Portrait';
import RecordSections from './RecordSections';
import UnlinkButton from './UnlinkButton';

export default function LinkedSchool({
  link,
  records,
}: {
  link: SchoolLink;
  records: StudentRecords;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkId = link.id;
  return (
    <>
      <Rows>
        <Row
          icon="school"
          tone="success"
          title={link.schoolName}
          value={<Pill tone="success" label={t('school.link.linked')} />}
        />
        {records.card && (
          <Row
            leading={<Portrait {...records.card} size={44} keep />}
            title={t('school.card.title')}
            detail={details(records.card.className, link.studentNumber)}
            onPress={() => navigation.navigate('IdCard', { linkId })}
          />
        )}
        <Row
          icon="users"
          tone="info"
          title={t('school.parents.title')}
          detail={link.parents?.map(parent => parent.name).join(', ') || t('school.parents.none')}
          onPress={() => navigation.navigate('Parents', { linkId })}
        />
      </Rows>
      <RecordSections
        own
        records={records}
        onOpen={period => navigation.navigate('ReportCard', { linkId, ...period })}
      />
      <UnlinkButton link={link} />
    </>
  );
}
