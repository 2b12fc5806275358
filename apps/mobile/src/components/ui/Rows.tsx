import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, type Tone } from '../../theme';
import { Chevron, Icon, IconTile, type IconName } from './Icon';
import { Column, Divider } from './Layout';
import { Panel } from './Panel';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Column gap="small">
      {title ? (
        <Text variant="label" color="secondary" role="heading">
          {title}
        </Text>
      ) : null}
      <Panel style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </Column>
  );
}

interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
  onPress?: () => void;
}

function RowContent({ label, detail, icon, tone, trailing }: RowProps) {
  return (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <Column gap="none" fill>
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'navy'}>
          {label}
        </Text>
        {detail ? <Caption>{detail}</Caption> : null}
      </Column>
      {trailing}
    </>
  );
}

export function Row({ onPress, ...content }: RowProps) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <RowContent {...content} />
      <Chevron />
    </Touchable>
  );
}

export function OptionRow({
  selected,
  onPress,
  ...content
}: RowProps & { selected: boolean; onPress: () => void }) {
  return (
    <Touchable role="radio" aria-checked={selected} onPress={() => onPress()} style={styles.row}>
      <RowContent {...content} />
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={selected ? 'navy' : 'outline'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: space.tight },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: sizes.control,
    paddingVertical: 10,
  },
});
