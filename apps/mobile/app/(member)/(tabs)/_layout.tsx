import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../../../src/components/navigation/TabBar';

export default function TabsLayout() {
  const { t } = useTranslation();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" options={{ title: t('navigation.home') }} />
      <Tabs.Screen name="scan" options={{ title: t('navigation.scan') }} />
      <Tabs.Screen name="more" options={{ title: t('navigation.more') }} />
    </Tabs>
  );
}
