import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useBranches } from '../../hooks/branches';
import { useLocalize } from '../../hooks/wording';
import { QueryView, Row, RowGroup } from '../ui';

export function OpeningNotes() {
  const { t } = useTranslation();
  const localize = useLocalize();
  const query = useBranches();

  return (
    <QueryView query={query}>
      {(branches) => (
        <RowGroup title={t('business.openingNotes')}>
          {branches
            .filter((branch) => branch.active)
            .map(({ id, name, openingNote }) => (
              <Row
                key={id}
                label={name}
                detail={localize(openingNote) || t('business.addNote')}
                onPress={() => router.push(`/branches/${id}/note`)}
              />
            ))}
        </RowGroup>
      )}
    </QueryView>
  );
}
