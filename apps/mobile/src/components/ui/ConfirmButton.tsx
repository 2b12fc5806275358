import { confirm, type Question } from '../../stores/confirmation';
import { Button, type ButtonProps } from './Button';

interface Props extends Omit<ButtonProps, 'onPress'> {
  question: Question;
  onAgreed: () => void;
}

export function ConfirmButton({ question, onAgreed, ...button }: Props) {
  async function ask() {
    if (await confirm(question)) onAgreed();
  }
  return <Button {...button} onPress={ask} />;
}
