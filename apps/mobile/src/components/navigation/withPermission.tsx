import type { Permission } from '@mohur/contract';
import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../hooks/membership';
import { EmptyState, Screen, ScrollBody } from '../ui';

function NotAllowed() {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.noAccess')}>
      <ScrollBody>
        <EmptyState
          icon="lock-closed-outline"
          title={t('navigation.notAllowedTitle')}
          message={t('navigation.notAllowedMessage')}
          action={{ label: t('navigation.goHome'), onPress: () => router.dismissTo('/') }}
        />
      </ScrollBody>
    </Screen>
  );
}

/** Refuses a screen, before it asks for any data, to a role that can't use it. */
export function withPermission(permission: Permission, Allowed: ComponentType) {
  return function PermittedScreen() {
    return useCan(permission) ? <Allowed /> : <NotAllowed />;
  };
}
