import { showToast } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { useServerAction } from '@/hooks/account/useServerAction';
import { useGoBack } from '@/hooks/useGoBack';
import type { Photo } from '@/services/photo/types';

const bytesOf = ({ jpegBase64 }: Photo) => Uint8Array.from(atob(jpegBase64), (byte) => byte.charCodeAt(0));

export function usePhotoUpload() {
  const { api } = useServices();
  const { words } = useAppearance();
  const goBack = useGoBack();
  return useServerAction(
    (photo: Photo) => api.uploadPhoto(bytesOf(photo)),
    () => {
      showToast(words.photo.uploaded, 'good');
      goBack();
    },
  );
}
