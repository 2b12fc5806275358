import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { ScaleDecorator } from 'react-native-draggable-flatlist';
import { haptics } from '../../lib/announcements';
import { sizes, space } from '../../theme';
import { Icon } from './Icon';
import { bodyPadding } from './scrolling';
import { Touchable } from './Touchable';

function DragHandle({
  name,
  onDrag,
  onMove,
}: {
  name: string;
  onDrag: () => void;
  onMove: (step: number) => void;
}) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('common.reorder', { name })}
      accessibilityActions={[
        { name: 'moveUp', label: t('common.moveUp') },
        { name: 'moveDown', label: t('common.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
      onLongPress={onDrag}
      delayLongPress={80}
      style={styles.handle}
    >
      <Icon name="reorder-three" size={26} color="secondary" />
    </Touchable>
  );
}

interface Props<Item> {
  items: Item[];
  nameOf: (item: Item) => string;
  /** Place `handle` in the row: it starts the drag, and gives screen readers "move up" and "move down". */
  renderItem: (item: Item, handle: ReactNode) => ReactNode;
  onReorder: (items: Item[]) => void;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
}

/** A screen's whole scrolling body. Don't nest it in another scroll view; use `header` and `footer`. */
export function ReorderList<Item extends { id: string }>(props: Props<Item>) {
  const { items, nameOf, renderItem, onReorder, header, footer, empty } = props;
  const [isDragging, setIsDragging] = useState(false);

  function move(item: Item, step: number) {
    const reordered = items.filter((other) => other !== item);
    reordered.splice(Math.max(0, items.indexOf(item) + step), 0, item);
    onReorder(reordered);
  }

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, drag }) => (
        <ScaleDecorator activeScale={1.03}>
          <View style={styles.spaced}>
            {renderItem(
              item,
              <DragHandle name={nameOf(item)} onDrag={drag} onMove={(step) => move(item, step)} />,
            )}
          </View>
        </ScaleDecorator>
      )}
      onDragBegin={() => {
        haptics.tick();
        setIsDragging(true);
      }}
      onDragEnd={({ data, from, to }) => {
        setIsDragging(false);
        if (from !== to) onReorder(data);
      }}
      // Leaves sideways swipes to iOS's swipe back, and lets a scroll, which starts at 10 points, come first.
      // A row that has been picked up follows the finger at once.
      activationDistance={isDragging ? 1 : 20}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.spaced}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={bodyPadding}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  spaced: { paddingBottom: space.gap },
  handle: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
});
