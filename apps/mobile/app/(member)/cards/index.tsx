import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRow } from '../../../src/components/cards/CardRow';
import { AddButton, EmptyState, NoMatches, PagedList, Screen, SearchBar } from '../../../src/components/ui';
import { useCards } from '../../../src/hooks/cards';
import { useCan } from '../../../src/hooks/membership';

export default function CardsScreen() {
  const { t } = useTranslation();
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const [search, setSearch] = useState('');
  const canImport = useCan('imports.run');
  const cards = useCards(search);

  const noCards = (
    <EmptyState
      icon="card-outline"
      title={t('cards.emptyTitle')}
      message={t('cards.emptyMessage')}
      action={{ label: t('cards.joinFirst'), onPress: () => router.push('/cards/new') }}
      alternative={
        canImport && { label: t('importing.fromFile'), onPress: () => router.push('/imports?kind=customers') }
      }
    />
  );

  return (
    <Screen
      title={t('cards.title')}
      toolbar={<SearchBar autoFocus={focus === 'search'} label={t('cards.search')} onSearch={setSearch} />}
      footer={
        (search !== '' || cards.data?.length !== 0) && (
          <AddButton href={{ pathname: '/cards/new', params: { search } }} label={t('cards.join')} />
        )
      }
    >
      <PagedList
        query={cards}
        renderItem={(card) => <CardRow card={card} />}
        empty={search ? <NoMatches /> : noCards}
      />
    </Screen>
  );
}
