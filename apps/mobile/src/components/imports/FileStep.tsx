import { importKinds, type ImportKind } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useImportFile, type ImportDraft } from '../../hooks/imports';
import { useIsOffline } from '../../stores/offline';
import { Button, Caption, Notice, OptionRow, RowGroup, Screen, ScrollBody } from '../ui';
import { UploadProgress } from './UploadProgress';

const icons = { menu: 'restaurant-outline', customers: 'people-outline' } as const;

interface Props {
  kind: ImportKind;
  onChangeKind: (kind: ImportKind) => void;
  onRead: (draft: ImportDraft) => void;
}

export function FileStep({ kind, onChangeKind, onRead }: Props) {
  const { t } = useTranslation();
  const { pick, progress, isPending, problem } = useImportFile(kind, onRead);
  const isOffline = useIsOffline();

  return (
    <Screen
      title={t('importing.title')}
      subtitle={t('importing.step', { number: 1 })}
      footer={
        <>
          {problem && <Notice tone="danger" icon="alert-circle-outline" message={problem} />}
          {isPending && <UploadProgress share={progress} afterwards={t('importing.reading')} />}
          <Button
            label={t('importing.chooseFile')}
            icon="document-outline"
            busy={isPending}
            disabled={isOffline}
            onPress={pick}
          />
        </>
      }
    >
      <ScrollBody>
        <RowGroup title={t('importing.what')}>
          {importKinds.map((choice) => (
            <OptionRow
              key={choice}
              icon={icons[choice]}
              label={t(`importing.kinds.${choice}`)}
              detail={t(`importing.contents.${choice}`)}
              selected={choice === kind}
              onPress={() => !isPending && onChangeKind(choice)}
            />
          ))}
        </RowGroup>
        <Notice message={t(`importing.advice.${kind}`)} />
        <Caption>{t('importing.limits')}</Caption>
      </ScrollBody>
    </Screen>
  );
}
