import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { answerQuestion, useConfirmation, type Question } from '../../stores/confirmation';
import { useSheets } from '../../stores/sheets';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

function QuestionSheet({ question }: { question: Question }) {
  const { t } = useTranslation();
  const [agreed, setAgreed] = useState<boolean | null>(null);
  const [hasTurn, setHasTurn] = useState(false);
  const isScreenFree = useSheets((sheets) => sheets.shownCount === 0);
  if (isScreenFree && !hasTurn) setHasTurn(true);

  return (
    <Sheet
      title={question.title}
      isOpen={hasTurn && agreed === null}
      onClose={() => setAgreed(agreed ?? false)}
      onClosed={() => answerQuestion(agreed === true)}
      footer={
        <>
          <Button
            label={question.action}
            variant={question.destructive ? 'danger' : 'primary'}
            onPress={() => setAgreed(agreed ?? true)}
          />
          <Button
            label={question.dismissal ?? t('common.cancel')}
            variant="secondary"
            onPress={() => setAgreed(agreed ?? false)}
          />
        </>
      }
    >
      <Text color="secondary">{question.message}</Text>
    </Sheet>
  );
}

/** Shows the question asked with `confirm`. The first answer stands, whatever is tapped as the sheet leaves. */
export function ConfirmationHost() {
  const question = useConfirmation((confirmation) => confirmation.question);
  return question && <QuestionSheet key={question.title} question={question} />;
}
