import { useTranslation } from 'react-i18next';
import type { TemplateName } from '../../lib/campaigns/templates';
import { Button, Row, RowGroup, Screen, ScrollBody, Text } from '../ui';

const ideas = [
  { template: 'winBack', icon: 'return-down-back-outline' },
  { template: 'quietDay', icon: 'calendar-outline' },
  { template: 'happyHour', icon: 'time-outline' },
  { template: 'regulars', icon: 'heart-outline' },
] as const;

export function TemplateChooser({ onChoose }: { onChoose: (template: TemplateName) => void }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('campaigns.add')}
      footer={
        <Button variant="secondary" label={t('campaignIdeas.blank')} onPress={() => onChoose('blank')} />
      }
    >
      <ScrollBody>
        <Text color="secondary">{t('campaignIdeas.introduction')}</Text>
        <RowGroup>
          {ideas.map(({ template, icon }) => (
            <Row
              key={template}
              icon={icon}
              tone="strong"
              label={t(`campaignIdeas.${template}.name`)}
              detail={t(`campaignIdeas.${template}.purpose`)}
              onPress={() => onChoose(template)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
