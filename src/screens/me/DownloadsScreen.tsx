import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Module } from '../../../contract/api/modules';
import { sum } from '../../../contract/rules/numbers';
import ConfirmSheet from '../../components/ConfirmSheet';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import { useAccount } from '../../hooks/useAccount';
import { showFailure } from '../../hooks/useAction';
import { useDownloads } from '../../hooks/useDownloads';
import { usePhone, usePreferences } from '../../hooks/usePhone';
import { details, formatBytes } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { isComplete, storedBytes } from '../../offline/library';
import { subjectLooks } from '../../theme/subjects';
import ClassDownload from './ClassDownload';

export default function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>): ReactNode {
  const { t } = useTranslation();
  const { library, downloader } = useAccount();
  const phone = usePhone();
  const { textOnly } = usePreferences();
  const downloads = useDownloads();
  const progress = useStore(downloader.progress);
  const [removing, setRemoving] = useState<Module>();

  return (
    <Screen title={t('me.downloads.title')}>
      <ClassDownload />
      <Rows>
        <SwitchRow
          title={t('me.downloads.textAlone')}
          detail={t('me.downloads.textOnlyHint')}
          on={textOnly}
          onChange={on => void phone.setPreferences({ textOnly: on }).catch(showFailure)}
        />
      </Rows>
      {downloads.length === 0 ? (
        <EmptyState
          icon="download"
          title={t('me.downloads.none')}
          hint={t('me.downloads.noneHint')}
          action={{
            label: t('home.catalogue.open'),
            onPress: () => navigation.navigate('Catalogue'),
          }}
        />
      ) : (
        <Section
          title={t('me.downloads.onPhone')}
          hint={t('me.downloads.used', { size: formatBytes(sum(downloads.map(storedBytes))) })}
        >
          <Rows>
            {downloads.map(download => {
              const { module } = download;
              return (
                <Row
                  key={module.id}
                  icon={subjectLooks[module.subject].icon}
                  tone={isComplete(download) ? 'success' : 'warning'}
                  title={module.title}
                  detail={details(
                    formatBytes(storedBytes(download)),
                    t(
                      isComplete(download)
                        ? 'learning.download.complete'
                        : 'me.downloads.textAlone',
                    ),
                  )}
                  onPress={() => navigation.navigate('Module', { moduleId: module.id })}
                  action={
                    <IconButton
                      icon="trash2"
                      label={t('common.removeNamed', { name: module.title })}
                      disabled={progress[module.id] !== undefined}
                      onPress={() => setRemoving(module)}
                    />
                  }
                />
              );
            })}
          </Rows>
        </Section>
      )}
      {removing && (
        <ConfirmSheet
          destructive
          title={removing.title}
          message={t('me.downloads.removeEffect')}
          confirmLabel={t('me.downloads.remove')}
          onConfirm={() => library.remove(removing.id)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Screen>
  );
}
