import { largestImageBytes, type UploadedImage } from '@mohur/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announceProblem } from '../lib/announcements';
import { useDevice } from '../lib/device';
import type { PickedFile } from '../lib/device/picked-file';
import { useUpload } from './requests';

export const imageUploadKey = ['/images'];

export function usePhotoUpload(onUploaded: (url: string) => void) {
  const { t } = useTranslation();
  const { pickPhoto } = useDevice();
  const { send, progress } = useUpload();
  const [isDenied, setIsDenied] = useState(false);
  const upload = useMutation({
    mutationKey: imageUploadKey,
    mutationFn: (photo: PickedFile) => send<UploadedImage>('/images', photo.toForm()),
    onSuccess: ({ url }) => onUploaded(url),
  });

  async function pickAndUpload() {
    const photo = await pickPhoto().catch(() => 'unreadable' as const);
    setIsDenied(photo === 'denied');
    if (photo === 'denied' || photo === 'cancelled') return;
    if (photo === 'unreadable' || !['image/jpeg', 'image/png'].includes(photo.type))
      return announceProblem(t('errors.image_unreadable'));
    if (photo.size > largestImageBytes) return announceProblem(t('errors.image_too_large'));
    upload.mutate(photo);
  }

  return { pickAndUpload, isDenied, isUploading: upload.isPending, progress };
}
