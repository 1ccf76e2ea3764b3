import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import { useFile } from '../../hooks/queries/useFile';
import { useChildWithFile } from '../../hooks/queries/useSchool';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import type { ScreenProps } from '../../navigation/routes';

const extensions: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

type Props = ScreenProps<'File'>['route']['params'];

function OpenFile({ fileKey, title, mime, keep }: Props): ReactNode {
  const { t } = useTranslation();
  const { share, viewers } = usePhone().device;
  const file = useFile(fileKey, keep);
  const [unreadable, setUnreadable] = useState(false);
  const save = useAction((uri: string) =>
    share.file({
      uri,
      mime,
      name: `${title.replace(/\.(pdf|jpe?g|png)$/i, '')}.${extensions[mime]}`,
    }),
  );

  const uri = file.data;
  const footer = uri && keep && (
    <Button icon="download" label={t('files.save')} onPress={() => save.run(uri)} />
  );
  if (!uri || unreadable) {
    return (
      <Screen title={title} footer={footer}>
        {file.isFetching && <ProgressBar fraction={file.progress} label={t('common.loading')} />}
        <Loaded query={file}>
          {() => <Notice tone="danger" message={t('files.unreadable')} />}
        </Loaded>
      </Screen>
    );
  }
  return (
    <Screen plain fixed title={title} footer={footer}>
      {mime === 'application/pdf' ? (
        <viewers.Pdf uri={uri} label={title} onError={() => setUnreadable(true)} />
      ) : (
        <Image
          accessible
          aria-label={title}
          source={{ uri }}
          resizeMode="contain"
          style={{ flex: 1 }}
          onError={() => setUnreadable(true)}
        />
      )}
    </Screen>
  );
}

/** Closes once the parent no longer follows the child. */
function ChildFile(props: Props): ReactNode {
  const child = useChildWithFile(props.fileKey);
  if (child.data) return <OpenFile {...props} />;
  return (
    <Screen title={props.title}>
      <Loaded query={child} />
    </Screen>
  );
}

export default function FileScreen({ route: { params } }: ScreenProps<'File'>): ReactNode {
  return params.keep ? <OpenFile {...params} /> : <ChildFile {...params} />;
}
