import { useTranslation } from 'react-i18next';
import { usePrograms } from '../../hooks/programs';
import { Notice, OptionRow, QueryView, RowGroup } from '../ui';

interface Props {
  programId: string | undefined;
  onChange: (programId: string) => void;
}

/** The only active programme shows as chosen, because the server takes it by default. */
export function ProgramChoice({ programId, onChange }: Props) {
  const { t } = useTranslation();
  const query = usePrograms({ status: 'active' });

  return (
    <QueryView query={query}>
      {(programs) =>
        programs.length === 0 ? (
          <Notice message={t('importing.noProgram')} />
        ) : (
          <RowGroup title={t('importing.program')}>
            {programs.map(({ id, name, rewardText }) => (
              <OptionRow
                key={id}
                label={name}
                detail={rewardText}
                selected={id === programId || programs.length === 1}
                onPress={() => onChange(id)}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryView>
  );
}
