import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCameraAccess } from '../../hooks/camera';
import type { useCounter } from '../../hooks/counter';
import { useDevice } from '../../lib/device';
import { useIsOffline } from '../../stores/offline';
import { BranchPicker } from '../branches/BranchPicker';
import { Button, Column, IconButton, Inline, Notice, Screen, ScrollBody } from '../ui';
import { CodeEntry } from './CodeEntry';
import { LastStamp } from './LastStamp';
import { Viewfinder } from './Viewfinder';

function WithoutCodeButtons() {
  const { t } = useTranslation();
  return (
    <>
      <Button
        compact
        fill
        variant="secondary"
        icon="search"
        label={t('common.search')}
        onPress={() => router.push('/cards?focus=search')}
      />
      <IconButton
        icon="person-add-outline"
        label={t('cards.join')}
        onPress={() => router.push('/cards/new')}
      />
    </>
  );
}

export function Scanner({ counter }: { counter: ReturnType<typeof useCounter> }) {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const access = useCameraAccess();
  const isOffline = useIsOffline();
  const [prefersTyping, setPrefersTyping] = useState(false);
  const isTyping = prefersTyping || access === 'denied';
  const { step } = counter;

  return (
    <Screen isTab title={t('navigation.scan')} action={<BranchPicker />}>
      <ScrollBody>
        <Column style={styles.stage}>
          {isOffline && <Notice icon="cloud-offline-outline" message={t('scan.offline')} />}
          {step.name === 'scanning' && step.lastStamp && (
            <LastStamp result={step.lastStamp} onUndone={counter.nextCustomer} />
          )}
          {isTyping && step.name === 'scanning' && (
            <CodeEntry disabled={isOffline} busy={counter.isLookingUp} onSubmit={counter.lookUp} />
          )}
          {!isTyping && (
            <Viewfinder
              isOn={access === 'granted' && !isOffline}
              busy={counter.isLookingUp}
              onCode={counter.readFromCamera}
            />
          )}
          {access === 'denied' && (
            <Notice icon="videocam-off-outline" message={t('scan.cameraDenied')}>
              <Button compact variant="secondary" label={t('common.openSettings')} onPress={openSettings} />
            </Notice>
          )}
        </Column>
        <Inline gap="small">
          {access !== 'denied' && (
            <Button
              compact
              fill
              variant="secondary"
              icon={isTyping ? 'camera-outline' : 'keypad-outline'}
              label={t(isTyping ? 'scan.useCamera' : 'scan.enterCode')}
              onPress={() => setPrefersTyping(!isTyping)}
            />
          )}
          <WithoutCodeButtons />
        </Inline>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
});
