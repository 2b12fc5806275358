import { useIsPastDoubleTap } from '../../hooks/double-tap';
import { Button, type ButtonProps } from './Button';

/** For a last step that appears where the previous button was: a double tap on that doesn't press it. */
export function DeliberateButton({ disabled, ...button }: ButtonProps) {
  const isPastDoubleTap = useIsPastDoubleTap();
  return <Button {...button} disabled={disabled || !isPastDoubleTap} />;
}
