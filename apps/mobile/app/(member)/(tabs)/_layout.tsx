import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../../../src/components/navigation/TabBar';
import { useWaiting } from '../../../src/hooks/waiting';

export default function TabsLayout() {
  const { t } = useTranslation();
  const queues = useWaiting();

  function withBadge(area: 'orders' | 'reservations') {
    const title = t(`navigation.${area}`);
    const waiting = queues?.[area].count;
    if (!waiting) return { title };
    return {
      title,
      tabBarBadge: waiting > 99 ? '99+' : waiting,
      tabBarAccessibilityLabel: t('navigation.waiting', { title, waiting }),
    };
  }

  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" options={{ title: t('navigation.home') }} />
      <Tabs.Screen name="orders" options={withBadge('orders')} />
      <Tabs.Screen name="scan" options={{ title: t('navigation.scan') }} />
      <Tabs.Screen name="reservations" options={withBadge('reservations')} />
      <Tabs.Screen name="more" options={{ title: t('navigation.more') }} />
    </Tabs>
  );
}
