import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sum } from '../../../contract/rules/numbers';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useCatalogue } from '../../hooks/queries/useModules';
import { useAccount, useRecords, useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDownloads } from '../../hooks/useDownloads';
import { usePreferences } from '../../hooks/usePhone';
import { details, formatBytes } from '../../i18n/format';
import { downloadBytes, isComplete } from '../../offline/library';
import { classFilter } from '../../utils/schooling';

/** Downloads all that the user's class has and the phone lacks, saying its size first. */
export default function ClassDownload(): ReactNode {
  const { t } = useTranslation();
  const { downloader } = useAccount();
  const { textOnly } = usePreferences();
  const filter = classFilter(useUser());
  const unlocks = useRecords('unlocks');
  const held = useDownloads()
    .filter(download => textOnly || isComplete(download))
    .map(({ module }) => module.id);
  const missing =
    useCatalogue(filter).data?.filter(
      ({ id, creditCost }) => (creditCost === 0 || unlocks[id]) && !held.includes(id),
    ) ?? [];
  const download = useAction(async () => {
    for (const { id } of missing) await downloader.download(id);
  }, 'inline');

  if (missing.length === 0 || Object.keys(filter).length === 0) return null;
  const size = formatBytes(sum(missing.map(module => downloadBytes(module, textOnly))));
  return (
    <Card look="cream">
      <Text variant="label">
        {details(t('me.downloads.modulesLeft', { count: missing.length }), size)}
      </Text>
      <Notice tone="danger" message={download.problem} />
      <Button
        look="strong"
        icon="download"
        label={t('me.downloads.myClass')}
        busy={download.busy}
        onPress={download.run}
      />
    </Card>
  );
}
