import { matchesSearch, searchTerms, searchTextOf } from '@mohur/contract';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTimeZones } from '../../hooks/branches';
import { usePlaceOfZone } from '../../hooks/wording';
import { dotted } from '../../lib/format';
import { Field, useField, type FieldProps } from '../forms';
import { NoMatches, OptionRow, PagedList, Row, RowGroup, SearchBar, Sheet } from '../ui';

interface ListProps {
  search: string;
  chosen: string;
  onChoose: (zone: string) => void;
}

function TimeZoneList({ search, chosen, onChoose }: ListProps) {
  const placeOf = usePlaceOfZone();
  const { data, error, refetch } = useTimeZones();
  const terms = searchTerms(search);
  const matches = data?.zones
    .map((zone) => ({ ...zone, ...placeOf(zone.id) }))
    .filter(({ id, city, region }) => matchesSearch(searchTextOf(id, city, region), terms))
    .sort((first, second) => Number(second.id === chosen) - Number(first.id === chosen));

  return (
    <PagedList
      query={{ data: matches, error, refetch }}
      empty={<NoMatches />}
      renderItem={({ id, city, region, offset }) => (
        <OptionRow
          label={city}
          detail={dotted(region, `UTC${offset}`)}
          selected={id === chosen}
          onPress={() => onChoose(id)}
        />
      )}
    />
  );
}

export function TimeZoneField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { value, onChange, frame } = useField(props);
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const placeOf = usePlaceOfZone();
  const { city, region } = placeOf(value);

  function choose(zone: string) {
    onChange(zone);
    setIsOpen(false);
  }

  return (
    <Field {...frame}>
      <RowGroup>
        <Row icon="globe-outline" label={city} detail={region} onPress={() => setIsOpen(true)} />
      </RowGroup>
      <Sheet
        holdsList
        title={frame.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onClosed={() => setSearch('')}
        toolbar={<SearchBar label={t('branches.searchCity')} onSearch={setSearch} />}
      >
        <TimeZoneList search={search} chosen={value} onChoose={choose} />
      </Sheet>
    </Field>
  );
}
