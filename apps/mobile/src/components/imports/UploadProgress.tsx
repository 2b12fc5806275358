import { useTranslation } from 'react-i18next';
import { Caption, Column, ProgressTrack } from '../ui';

/** `afterwards` says what the server is doing once it has the whole file. */
export function UploadProgress({ share, afterwards }: { share: number; afterwards: string }) {
  const { t } = useTranslation();
  return (
    <Column gap="tight">
      <Caption aria-live="polite">
        {share < 1 ? t('common.uploading', { percent: Math.round(share * 100) }) : afterwards}
      </Caption>
      <ProgressTrack share={share} />
    </Column>
  );
}
