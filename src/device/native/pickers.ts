import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import { Failure } from '../../../contract/errors';
import { limits } from '../../../contract/limits';
import type { PickedFile, Pickers } from '../pickers';
import { fs, pathOf, removeIfThere } from './disk';

const UNNAMED = 'document';
const PHOTO_COPY_PREFIX = 'rn_image_picker_lib_temp_';

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.7,
  // Has iOS hand over JPEG in place of HEIC.
  assetRepresentationMode: 'compatible',
};

const IMAGE_TYPES = Platform.select({
  ios: ['public.jpeg', 'public.png'],
  default: ['image/jpeg', 'image/png'],
});

interface Choice {
  uri: string;
  name?: string | null;
  type?: string | null;
  size?: number | null;
}

/** Some Android providers describe nothing; the server still checks the type and the size. */
function pickedFile({ uri, name, type, size }: Choice, copyPath: string): PickedFile {
  const part = { uri, name: name ?? UNNAMED, type: type ?? 'application/octet-stream' };
  return {
    name: part.name,
    sizeBytes: size ?? 0,
    appendTo: (form, field) => form.append(field, part),
    discard: () => removeIfThere(copyPath),
  };
}

/** React Native takes an upload's length from its stream, which a `content://` one may not know. */
async function copiedDocument(choice: Choice): Promise<PickedFile> {
  const { uri, size } = choice;
  const name = choice.name ?? UNNAMED;
  if (size && size > limits.uploadBytes) throw new Failure('file_too_large', { name });
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: UNNAMED }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error')
    throw size === 0 ? new Failure('file_empty', { name }) : new Error(copy.copyError);
  // The library makes a new folder for each copy.
  const folder = pathOf(copy.localUri).slice(0, -`/${UNNAMED}`.length);
  return pickedFile({ ...choice, uri: copy.localUri }, folder);
}

/** On Android the library also leaves full-size copies in the cache, and doesn't say where. */
async function removePhotosOtherThan(uri: string): Promise<void> {
  for (const name of await fs.ls(fs.dirs.CacheDir)) {
    if (name.startsWith(PHOTO_COPY_PREFIX) && !uri.endsWith(name))
      await removeIfThere(`${fs.dirs.CacheDir}/${name}`);
  }
}

export const pickers: Pickers = {
  async photo(source) {
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } = await launch(PHOTO_OPTIONS);
    if (didCancel) return null;
    if (errorCode === 'permission') throw new Failure('permission_denied');
    const { uri, fileName, type, fileSize } = assets?.[0] ?? {};
    if (!uri) throw new Error(`No photo came back: ${errorMessage ?? errorCode}`);
    await removePhotosOtherThan(uri);
    return pickedFile({ uri, name: fileName, type, size: fileSize }, pathOf(uri));
  },
  async document() {
    try {
      const [choice] = await pick({ type: [types.pdf, ...IMAGE_TYPES] });
      return await copiedDocument(choice);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
