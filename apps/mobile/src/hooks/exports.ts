import type { ExportKind, ExportQuery } from '@mohur/contract';
import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { announceProblem } from '../lib/announcements';
import { prepareDownload } from '../lib/api/client';
import { useDevice } from '../lib/device';

type ExportRequest = Omit<ExportQuery, 'language'> & { kind: ExportKind };

export function useShareExport() {
  const { t, i18n } = useTranslation();
  const { documents } = useDevice();

  return useMutation({
    async mutationFn({ kind, ...filters }: ExportRequest) {
      const download = await prepareDownload(`/exports/${kind}`, { ...filters, language: i18n.language });
      const name = `${t(`exporting.fileNames.${kind}`)}-${format(new Date(), 'yyyy-MM-dd')}.csv`;
      await documents.shareCsv(name, download).catch(() => announceProblem(t('exporting.failed')));
    },
  });
}
