import type { Business } from '@mohur/contract';
import { StyleSheet, View } from 'react-native';
import { useBusinessCategories } from '../../hooks/business';
import { dotted } from '../../lib/format';
import { colors, space } from '../../theme';
import { Caption, Column, Cover, Text, Thumbnail } from '../ui';

const logoSize = 78;

export function BusinessHeader({ business }: { business: Business }) {
  const { nameOf } = useBusinessCategories();
  return (
    <View>
      <Cover url={business.coverUrl} minHeight={160} isBare />
      <Column gap="tight" centered>
        <View style={styles.logo}>
          <Thumbnail url={business.logoUrl} icon="storefront-outline" size={logoSize} />
        </View>
        <Text variant="section" centered>
          {business.name}
        </Text>
        {business.categories.length > 0 && (
          <Caption centered>{dotted(...business.categories.map(nameOf))}</Caption>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    marginTop: -logoSize / 2,
    padding: space.tight,
    borderRadius: logoSize / 3 + space.tight,
    backgroundColor: colors.page,
  },
});
