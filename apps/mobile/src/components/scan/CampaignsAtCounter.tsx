import type { AppliedCampaign } from '@mohur/contract';
import { StyleSheet } from 'react-native';
import { useLocalize } from '../../hooks/wording';
import { colors, radius, space } from '../../theme';
import { EffectTag } from '../campaigns/CampaignTags';
import { Caption, Column, Inline, Text } from '../ui';

/** A bonus or discount applies by itself. An offer is spelled out, because staff are the ones who give it. */
export function CampaignsAtCounter({ campaigns }: { campaigns: AppliedCampaign[] }) {
  const localize = useLocalize();
  if (campaigns.length === 0) return null;
  return (
    <Column gap="small" style={styles.frame}>
      {campaigns.map((campaign) => {
        const terms = campaign.type === 'offer' && localize(campaign.body);
        return (
          <Column key={campaign.id} gap="tight" accessible>
            <Inline gap="small">
              <Text variant="label" fill>
                {localize(campaign.title)}
              </Text>
              <EffectTag effect={campaign} />
            </Inline>
            {terms ? <Caption>{terms}</Caption> : null}
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: space.gap,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.gold,
    backgroundColor: colors.card,
  },
});
