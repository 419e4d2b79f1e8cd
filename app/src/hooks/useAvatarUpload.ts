import type { Upload } from '@fairsies/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';
import { pickPhoto } from '../services/photoPicker';
import { resizePhoto } from '../services/photoResizer';
import { MemberFacingError } from '../utils/getErrorMessage';

export type AvatarUpload = UseMutationResult<void, Error, void>;

/** The mutation opens the photo library, then resizes and uploads the chosen photo. */
export function useAvatarUpload(onUploaded: (upload: Upload) => void): AvatarUpload {
  const { uploadPhoto } = useAccount();
  return useMutation({
    async mutationFn() {
      const { asset, problem } = await pickPhoto('library');
      if (problem) throw new MemberFacingError(problem.message);
      if (asset) onUploaded(await uploadPhoto(await resizePhoto(asset)));
    },
  });
}
