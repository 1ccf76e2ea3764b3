import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { Medium } from '../../../contract/api/modules';
import { useLocalQuery } from '../../hooks/queries/useApiQuery';
import { useDownload } from '../../hooks/useDownloads';
import { usePhone } from '../../hooks/usePhone';
import { mediaPath } from '../../offline/library';
import { radius, space, themedStyles } from '../../theme';
import Notice from '../Notice';
import { LiftedContext, restore } from './lifted';
import { MaterialContext, useSpoken } from './material';

interface DrawingProps {
  moduleId: string;
  medium: Medium;
  description: string;
}

function Drawing({ moduleId, medium, description }: DrawingProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = usePhone().device;
  const path = mediaPath(moduleId, medium.key);
  const isSvg = path.endsWith('.svg');
  const arrived = useDownload(moduleId)?.savedMedia.includes(medium.key);
  const { data: source } = useLocalQuery([path, arrived], async () => {
    if (!(await files.exists(path))) return null;
    return isSvg ? files.readText(path) : files.uri(path);
  });

  if (source === null) return <Notice message={t('learning.spoken.figure', { description })} />;
  return (
    <View accessible role="img" aria-label={description} style={styles.paper}>
      <View style={{ aspectRatio: medium.width / medium.height }}>
        {!source ? null : isSvg ? (
          <SvgXml xml={source} width="100%" height="100%" />
        ) : (
          <Image source={{ uri: source }} resizeMode="contain" style={styles.photo} />
        )}
      </View>
    </View>
  );
}

/** Draws only the module's own media. Until a figure arrives, its description stands in. */
export default function Figure({ src, alt }: { src: string; alt: string }): ReactNode {
  const material = use(MaterialContext);
  const description = useSpoken()(restore(alt, use(LiftedContext)));
  const medium = material?.media.find(({ key }) => key === src);
  return material && medium ? (
    <Drawing moduleId={material.module.id} medium={medium} description={description} />
  ) : null;
}

const useStyles = themedStyles(({ colors }) => ({
  paper: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    padding: space.xs,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  photo: { flex: 1 },
}));
