import type { ContentLanguage, Question } from '@mohur/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { missingLanguages } from '../../../lib/feedback/form-drafts';
import { colors, sizes, space } from '../../../theme';
import { FieldNote } from '../../forms';
import { Caption, Icon, IconButton, Inline, Panel, Text, Touchable } from '../../ui';
import { kindIcons } from './icons';

interface Props {
  question: Question;
  wording: string;
  languages: ContentLanguage[];
  problem?: string;
  handle: ReactNode;
  onEdit: () => void;
  onRemove: () => void;
}

export function QuestionRow({ question, wording, languages, problem, handle, onEdit, onRemove }: Props) {
  const { t } = useTranslation();
  const missing = missingLanguages(question, languages).map((language) => t(`common.languages.${language}`));

  return (
    <Panel style={[styles.row, problem !== undefined && styles.invalid]}>
      {handle}
      <Touchable onPress={onEdit} style={styles.content}>
        <Inline gap="tight">
          <Icon name={kindIcons[question.kind]} size={14} color="secondary" />
          <Caption>{t(`feedbackForms.kinds.${question.kind}`)}</Caption>
        </Inline>
        <Text variant="strong">{wording}</Text>
        {missing.length > 0 && (
          <Caption color="danger">{t('feedbackForms.missing', { languages: missing.join(', ') })}</Caption>
        )}
        <FieldNote problem={problem} />
      </Touchable>
      <IconButton
        variant="quiet"
        icon="trash-outline"
        label={t('feedbackForms.remove', { name: wording })}
        onPress={onRemove}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: space.tight,
    paddingVertical: space.gap,
  },
  invalid: { borderColor: colors.danger },
  content: { flex: 1, gap: 2, minHeight: sizes.target },
});
