import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import { Failure } from '../../../contract/errors';
import type { PickedFile, Pickers } from '../pickers';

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
function pickedFile({ uri, name, type, size }: Choice): PickedFile {
  const part = { uri, name: name ?? 'document', type: type ?? 'application/octet-stream' };
  return {
    name: part.name,
    sizeBytes: size ?? 0,
    appendTo: (form, field) => form.append(field, part),
  };
}

export const pickers: Pickers = {
  async photo(source) {
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } = await launch(PHOTO_OPTIONS);
    if (didCancel) return null;
    if (errorCode === 'permission') throw new Failure('permission_denied');
    const { uri, fileName, type, fileSize } = assets?.[0] ?? {};
    if (!uri) throw new Error(`No photo came back: ${errorMessage ?? errorCode}`);
    return pickedFile({ uri, name: fileName, type, size: fileSize });
  },
  async document() {
    try {
      const [choice] = await pick({ type: [types.pdf, ...IMAGE_TYPES] });
      return pickedFile(choice);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
