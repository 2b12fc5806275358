import {
  lineTotal,
  orderLimits,
  priceItem,
  type OptionGroup,
  type PricedLine,
  type Product,
} from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalize } from '../../hooks/wording';
import { dotted, formatMoney, withPriceDifference } from '../../lib/format';
import { Field } from '../forms';
import { Button, Chip, Inline, Sheet, Stepper, TextBox } from '../ui';

/** The line's choices that the product still has, with the first of any "choose one" group that lacks one. */
function startingChoiceIds(product: Product, line: PricedLine | undefined) {
  return product.optionGroups.flatMap(({ kind, choices }) => {
    const held = choices.filter((choice) => line?.options.some((option) => option.id === choice.id));
    return (kind === 'one' ? [...held, ...choices].slice(0, 1) : held).map((choice) => choice.id);
  });
}

function afterTapping(choiceId: string, group: OptionGroup, chosenIds: string[]) {
  if (group.kind === 'one')
    return [...chosenIds.filter((id) => !group.choices.some((choice) => choice.id === id)), choiceId];
  return chosenIds.includes(choiceId) ? chosenIds.filter((id) => id !== choiceId) : [...chosenIds, choiceId];
}

interface Props {
  product: Product;
  /** The line being changed, if this isn't a new one. */
  line?: PricedLine;
  agreed: PricedLine[];
  onDone: (line: PricedLine) => void;
  onClosed: () => void;
}

export function ItemSheet({ product, line, agreed, onDone, onClosed }: Props) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const [isOpen, setIsOpen] = useState(true);
  const [qty, setQty] = useState(line?.qty ?? 1);
  const [note, setNote] = useState(line?.note ?? '');
  const [choiceIds, setChoiceIds] = useState(() => startingChoiceIds(product, line));
  const priced = priceItem({ productId: product.id, qty, choiceIds, note: note.trim() }, product, agreed);

  function finish() {
    if (priced && isOpen) onDone(priced);
    setIsOpen(false);
  }

  const footer = (
    <Inline gap="small">
      <Stepper label={t('basket.quantity')} value={qty} min={1} max={orderLimits.qty} onChange={setQty} />
      <Button
        fill
        label={dotted(
          t(line ? 'common.done' : 'common.add'),
          priced && formatMoney(lineTotal(priced), product.currency),
        )}
        disabled={!priced}
        onPress={finish}
      />
    </Inline>
  );

  return (
    <Sheet
      title={localize(product.name)}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
      footer={footer}
    >
      {product.optionGroups.map((group) => (
        <Field key={group.id} label={localize(group.name)}>
          <Inline gap="small" wrap role={group.kind === 'one' ? 'radiogroup' : undefined}>
            {group.choices.map(({ id, name, priceDifference }) => (
              <Chip
                key={id}
                role={group.kind === 'one' ? 'radio' : 'checkbox'}
                icon={group.kind === 'any' ? 'add' : undefined}
                label={withPriceDifference(localize(name), priceDifference, product.currency)}
                selected={choiceIds.includes(id)}
                onPress={() => setChoiceIds(afterTapping(id, group, choiceIds))}
              />
            ))}
          </Inline>
        </Field>
      ))}
      <Field label={t('basket.itemNote')}>
        <TextBox
          label={t('basket.itemNote')}
          value={note}
          onChangeText={setNote}
          maxLength={orderLimits.note}
        />
      </Field>
    </Sheet>
  );
}
