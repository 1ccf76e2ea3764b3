import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Opportunity } from '../../../contract/api/guidance';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Loaded from '../../components/Loaded';
import Notice from '../../components/Notice';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useOpportunity } from '../../hooks/queries/useGuidance';
import { useAccount, useRecords } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { setSaved } from '../../services/guidance';
import { showToast } from '../../store/toast';
import GuideSections from './GuideSections';
import OpportunityCard from './OpportunityCard';
import VaeChecklist from './VaeChecklist';

export default function OpportunityScreen({
  route,
  navigation,
}: ScreenProps<'Opportunity'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useOpportunity(route.params.id);
  const saved = useRecords('savedItems')[route.params.id]?.saved ?? false;
  const toggleSaved = useAction(async (item: Opportunity) => {
    await setSaved(account, item, !saved);
    if (!saved) showToast(t('guidance.saved.done'));
  });

  const item = query.data;
  if (!item)
    return (
      <Screen title={t('common.tabs.Guidance')}>
        <Loaded query={query} />
      </Screen>
    );
  const { url, tracks, checklist } = item;
  return (
    <Screen
      title={t(`guidance.types.${item.type}`)}
      actions={
        <IconButton
          icon={saved ? 'bookmarkCheck' : 'bookmark'}
          filled={saved}
          label={t(saved ? 'guidance.saved.remove' : 'guidance.saved.add')}
          onPress={() => toggleSaved.run(item)}
        />
      }
      footer={
        url &&
        item.open && (
          <Button
            icon="externalLink"
            label={t(item.deadline ? 'guidance.openOffer' : 'guidance.openSite')}
            onPress={() => navigation.navigate('Browser', { url })}
          />
        )
      }
    >
      {!item.open && <Notice tone="warning" message={t('guidance.closed')} />}
      <OpportunityCard item={item}>
        {item.selfEmployed && (
          <Pill tone="success" icon="store" label={t('guidance.selfEmployed')} />
        )}
      </OpportunityCard>
      {checklist && <VaeChecklist checklist={checklist} />}
      <GuideSections sections={item.sections} />
      {item.deadline && <Notice message={t('guidance.neverPay')} />}
      {tracks && (
        <Section title={t('guidance.leadsHere')}>
          <Rows>
            {tracks.map(({ id, title }) => (
              <Row
                key={id}
                icon="signpost"
                title={title}
                onPress={() => navigation.push('Track', { id })}
              />
            ))}
          </Rows>
        </Section>
      )}
    </Screen>
  );
}
