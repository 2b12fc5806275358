import type { Sentiment, ThemeKey } from '@mohur/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ResponseRow } from '../../../../../src/components/feedback/ResponseRow';
import { withPermission } from '../../../../../src/components/navigation/withPermission';
import { PagedList, Screen } from '../../../../../src/components/ui';
import { useAnalysis, useThemeResponses } from '../../../../../src/hooks/feedback';
import { dotted } from '../../../../../src/lib/format';

function ThemeCommentsScreen() {
  const { t } = useTranslation();
  const {
    id,
    theme: key,
    sentiment,
  } = useLocalSearchParams<{ id: string; theme: ThemeKey; sentiment: Sentiment }>();
  const responses = useThemeResponses(id, { key, sentiment });
  const theme = useAnalysis(id).data?.themes.find((row) => row.key === key && row.sentiment === sentiment);

  return (
    <Screen
      title={theme?.label ?? t('analyses.title')}
      subtitle={
        theme &&
        dotted(t(`analyses.sentiments.${sentiment}`), t('analyses.commentCount', { count: theme.count }))
      }
    >
      <PagedList
        query={responses}
        renderItem={(response) => <ResponseRow response={response} />}
        empty={null}
      />
    </Screen>
  );
}

export default withPermission('feedback.view', ThemeCommentsScreen);
