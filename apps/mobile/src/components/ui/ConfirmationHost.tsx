import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../stores/confirmation';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows the question asked with `confirm`. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const question = useConfirmation((confirmation) => confirmation.question);
  const [agreed, setAgreed] = useState<boolean | null>(null);
  if (!question) return null;

  const finish = () => {
    useConfirmation.setState({ question: null });
    setAgreed(null);
    question.answer(agreed === true);
  };

  return (
    <Sheet
      title={question.title}
      isOpen={agreed === null}
      onClose={() => setAgreed(false)}
      onClosed={finish}
      footer={
        <>
          <Button
            label={question.action}
            variant={question.destructive ? 'danger' : 'primary'}
            onPress={() => setAgreed(true)}
          />
          <Button
            label={question.dismissal ?? t('common.cancel')}
            variant="secondary"
            onPress={() => setAgreed(false)}
          />
        </>
      }
    >
      <Text color="secondary">{question.message}</Text>
    </Sheet>
  );
}
