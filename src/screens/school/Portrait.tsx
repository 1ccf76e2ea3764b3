import type { ReactNode } from 'react';
import { Image } from 'react-native';
import Avatar from '../../components/Avatar';
import { useFile } from '../../hooks/queries/useFile';
import { radius } from '../../theme';

interface Props {
  name: string;
  photoKey?: string | null;
  size: number;
  keep: boolean;
}

function Photo({ name, photoKey, size, keep }: Props & { photoKey: string }): ReactNode {
  const uri = useFile(photoKey, keep, 'portrait').data;
  return uri ? (
    <Image
      aria-label={name}
      source={{ uri }}
      style={{ width: size, height: size * 1.2, borderRadius: radius.md }}
    />
  ) : (
    <Avatar name={name} size={size} />
  );
}

/** A pupil's photo, or their initial until it arrives. */
export default function Portrait({ photoKey, ...props }: Props): ReactNode {
  return photoKey ? <Photo {...props} photoKey={photoKey} /> : <Avatar {...props} />;
}
