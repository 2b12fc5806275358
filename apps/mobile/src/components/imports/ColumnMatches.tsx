import {
  importFields,
  type ColumnMapping,
  type ImportColumns,
  type ImportField,
  type ImportKind,
} from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../lib/format';
import { Icon, OptionRow, Row, RowGroup, Sheet } from '../ui';

/** Only some systems' exports have these, so they are shown only when the file does. */
const rareFields: ImportField[] = [
  'secondOption',
  'thirdOption',
  'optionName',
  'handle',
  'firstName',
  'customerId',
];

function isWorthShowing(field: ImportField, mapping: ColumnMapping) {
  if (field in mapping) return true;
  return field === 'name' ? !mapping.firstName : !rareFields.includes(field);
}

interface Props extends ImportColumns {
  kind: ImportKind;
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnMatches({ kind, columns, mapping, onChange }: Props) {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState<ImportField>('name');
  const [isOpen, setIsOpen] = useState(false);
  const fields = importFields[kind].filter((field) => isWorthShowing(field, mapping));

  function edit(field: ImportField) {
    setEditedField(field);
    setIsOpen(true);
  }

  function choose(heading: string | null) {
    onChange({ ...mapping, [editedField]: heading });
    setIsOpen(false);
  }

  return (
    <>
      <RowGroup title={t('importing.columns')}>
        {fields.map((field) => {
          const column = columns.find(({ heading }) => heading === mapping[field]);
          return (
            <Row
              key={field}
              label={t(`importing.fields.${field}`)}
              detail={column ? dotted(column.heading, column.example) : t('importing.noColumn')}
              trailing={column && <Icon name="checkmark-circle" color="success" />}
              onPress={() => edit(field)}
            />
          );
        })}
      </RowGroup>
      <Sheet
        title={t('importing.columnFor', { field: t(`importing.fields.${editedField}`) })}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <RowGroup>
          <OptionRow
            label={t('importing.noColumn')}
            selected={!mapping[editedField]}
            onPress={() => choose(null)}
          />
          {columns.map(({ heading, example }) => (
            <OptionRow
              key={heading}
              label={heading}
              detail={example}
              selected={heading === mapping[editedField]}
              onPress={() => choose(heading)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
