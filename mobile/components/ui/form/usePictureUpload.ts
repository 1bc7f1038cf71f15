import { MAX_PICTURE_BYTES } from '@halbeej/core/media/api';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { useState } from 'react';
import { useUploadPictureMutation } from '@/store/endpoints/media';
import { formWithFile } from '@/store/formWithFile';
import type { Problem } from '@/store/problem';

interface PictureUpload {
  /** Opens the photo library, and reports each picture's path as soon as it is stored. */
  pick: (most: number, onStored: (path: string) => void) => Promise<void>;
  isUploading: boolean;
  error: unknown;
}

const tooLarge: { data?: undefined; error: Problem } = { error: { code: 'too_large' } };

function formWith({ file, uri, fileName, mimeType }: ImagePickerAsset): FormData {
  return formWithFile({ file, uri, name: fileName ?? 'picture', type: mimeType ?? 'image/jpeg' });
}

const shared = { fixedCacheKey: 'picture' };

/** A form that was saved now would go without the picture. */
export function useIsPictureOnItsWay(): boolean {
  const [, { isLoading }] = useUploadPictureMutation(shared);
  return isLoading;
}

export function usePictureUpload(): PictureUpload {
  const [upload] = useUploadPictureMutation(shared);
  const [isUploading, setIsUploading] = useState(false);
  const [error, setError] = useState<unknown>();

  const pick: PictureUpload['pick'] = async (most, onStored) => {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
      quality: 0.8,
      // An iPhone would otherwise hand over HEIC.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    if (!assets) return;
    setError(undefined);
    setIsUploading(true);
    for (const asset of assets.slice(0, most)) {
      const fits = (asset.fileSize ?? 0) <= MAX_PICTURE_BYTES;
      const result = fits ? await upload({ body: formWith(asset) }) : tooLarge;
      if (result.data) onStored(result.data.path);
      else setError(result.error);
    }
    setIsUploading(false);
  };
  return { pick, isUploading, error };
}
