import { lineTotal, orderLimits, priceItem, type PricedLine, type Product } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalize } from '../../hooks/wording';
import { dotted, formatMoney } from '../../lib/format';
import { LabelledTextBox } from '../forms';
import { Button, Inline, Sheet, Stepper } from '../ui';
import { OptionTiles } from './OptionTiles';

/** The line's choices that the product still has, with the first of any "choose one" group that lacks one. */
function startingChoiceIds(product: Product, line: PricedLine | undefined) {
  return product.optionGroups.flatMap(({ kind, choices }) => {
    const held = choices.filter((choice) => line?.options.some((option) => option.id === choice.id));
    return (kind === 'one' ? [...held, ...choices].slice(0, 1) : held).map((choice) => choice.id);
  });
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
      <Button fill label={t(line ? 'common.done' : 'common.add')} disabled={!priced} onPress={finish} />
    </Inline>
  );

  return (
    <Sheet
      title={dotted(localize(product.name), priced && formatMoney(lineTotal(priced), product.currency))}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
      footer={footer}
    >
      {product.optionGroups.map((group) => (
        <OptionTiles
          key={group.id}
          group={group}
          currency={product.currency}
          chosenIds={choiceIds}
          onChange={setChoiceIds}
        />
      ))}
      <LabelledTextBox
        label={t('basket.itemNote')}
        value={note}
        onChangeText={setNote}
        maxLength={orderLimits.note}
      />
    </Sheet>
  );
}
