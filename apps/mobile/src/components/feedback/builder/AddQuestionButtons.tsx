import { questionKinds, type QuestionKind } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../../theme';
import { Icon, Inline, Text, Touchable } from '../../ui';
import { kindIcons } from './icons';

export function AddQuestionButtons({
  disabled,
  onAdd,
}: {
  disabled: boolean;
  onAdd: (kind: QuestionKind) => void;
}) {
  const { t } = useTranslation();
  return (
    <Inline gap="small" wrap>
      {questionKinds.map((kind) => (
        <Touchable
          key={kind}
          aria-label={t(`feedbackForms.addKind.${kind}`)}
          disabled={disabled}
          onPress={() => onAdd(kind)}
          style={styles.button}
        >
          <Icon name={kindIcons[kind]} />
          <Text variant="label">{t(`feedbackForms.kinds.${kind}`)}</Text>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.small,
    paddingVertical: space.gap,
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
});
