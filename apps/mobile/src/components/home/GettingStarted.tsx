import { setupSteps, type SetupProgress, type SetupStep } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDismissSetup } from '../../hooks/business';
import { confirm } from '../../stores/confirmation';
import { Button, Caption, Column, IconButton, Inline, Panel, ProgressTrack, Row, Text } from '../ui';

const steps = {
  profile: { icon: 'storefront-outline', href: '/business/edit' },
  branch: { icon: 'location-outline', href: '/branches/new' },
  program: { icon: 'ribbon-outline', href: '/programs/new' },
  team: { icon: 'people-outline', href: '/team/invite' },
} as const;

export function GettingStarted({ done, next }: { done: SetupProgress['done']; next: SetupStep }) {
  const { t } = useTranslation();
  const dismiss = useDismissSetup();
  const finished = setupSteps.filter((step) => done[step]).length;

  async function askAndDismiss() {
    const agreed = await confirm({
      title: t('setup.hideTitle'),
      message: t('setup.hideMessage'),
      action: t('setup.hideAction'),
    });
    if (agreed) dismiss.mutate();
  }

  return (
    <Panel>
      <Inline>
        <Column gap="none" fill>
          <Text variant="section" role="heading">
            {t('setup.title')}
          </Text>
          <Caption>{t('setup.progress', { finished, total: setupSteps.length })}</Caption>
        </Column>
        <IconButton
          icon="close"
          label={t('setup.hide')}
          disabled={dismiss.isPending}
          onPress={askAndDismiss}
        />
      </Inline>
      <ProgressTrack share={finished / setupSteps.length} />
      <Column gap="none">
        {setupSteps.map((step) =>
          done[step] ? (
            <Row key={step} icon="checkmark" tone="success" label={t(`setup.steps.${step}.done`)} />
          ) : (
            <Row
              key={step}
              icon={steps[step].icon}
              tone={step === next ? 'strong' : 'neutral'}
              label={t(`setup.steps.${step}.label`)}
              detail={step === next ? t(`setup.steps.${step}.hint`) : undefined}
              onPress={() => router.push(steps[step].href)}
            />
          ),
        )}
      </Column>
      <Button
        label={t(finished === 0 ? 'setup.start' : 'setup.continue')}
        onPress={() => router.push(steps[next].href)}
      />
    </Panel>
  );
}
