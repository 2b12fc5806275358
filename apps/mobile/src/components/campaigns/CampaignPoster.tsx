import type { Campaign, CampaignStatus } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocalize } from '../../hooks/wording';
import type { Effect } from '../../lib/campaigns/wording';
import { colors, radius, space } from '../../theme';
import { Caption, Cover, Inline, Text } from '../ui';
import { CampaignStatusTag, EffectTag } from './CampaignTags';

const edgeWidth = 2;

interface Props {
  campaign: Effect & Pick<Campaign, 'title' | 'coverUrl'> & { status?: CampaignStatus };
  caption?: string;
}

/** The navy card with the gold edge. */
export function CampaignPoster({ campaign, caption }: Props) {
  const { t } = useTranslation();
  const localize = useLocalize();
  return (
    <View style={styles.edge}>
      <Cover url={campaign.coverUrl} minHeight={campaign.coverUrl ? 196 : 140}>
        <Inline gap="small" wrap style={styles.tags}>
          {campaign.status && <CampaignStatusTag status={campaign.status} />}
          <EffectTag effect={campaign} />
        </Inline>
        <Text variant="section" color="onNavy">
          {localize(campaign.title) || t('campaigns.untitled')}
        </Text>
        {caption ? (
          <Caption color="secondaryOnNavy" numberOfLines={2}>
            {caption}
          </Caption>
        ) : null}
      </Cover>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { padding: edgeWidth, borderRadius: radius.image + edgeWidth, backgroundColor: colors.gold },
  tags: { marginBottom: 'auto', paddingBottom: space.gap },
});
