import type { Product } from '@mohur/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuEntry, MenuFilter } from '../../hooks/menu-filter';
import { useLocalize } from '../../hooks/wording';
import { ChipTabs, NoMatches, PagedList, SearchBar, Text, type Readable } from '../ui';

export function MenuToolbar({ filter }: { filter: MenuFilter }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const choices = filter.categories.map(({ id, name }) => ({ value: id, label: localize(name) }));
  if (choices.length === 0) return null;

  return (
    <>
      <SearchBar label={t('menu.search')} onSearch={filter.setSearch} />
      {choices.length > 1 && !filter.search && (
        <ChipTabs
          choices={[{ value: null, label: t('common.all') }, ...choices]}
          value={filter.categoryId}
          onChange={filter.chooseCategory}
        />
      )}
    </>
  );
}

interface Props {
  query: Readable<unknown>;
  filter: MenuFilter;
  renderProduct: (product: Product) => ReactElement;
  empty: ReactElement;
}

export function MenuList({ query, filter, renderProduct, empty }: Props) {
  const localize = useLocalize();

  function renderEntry(entry: MenuEntry) {
    if ('product' in entry) return renderProduct(entry.product);
    return (
      <Text variant="label" color="secondary" role="heading">
        {localize(entry.heading)}
      </Text>
    );
  }

  return (
    <PagedList
      key={`${filter.categoryId} ${filter.search}`}
      query={{ data: filter.entries, error: query.error, refetch: query.refetch }}
      kindOf={(entry) => ('product' in entry ? 'product' : 'heading')}
      renderItem={renderEntry}
      empty={filter.categories.length > 0 ? <NoMatches /> : empty}
    />
  );
}
