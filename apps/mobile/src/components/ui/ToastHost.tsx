import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { hideToast, useToast, type ToastMessage } from '../../stores/toast';
import { colors, radius, shadows, space } from '../../theme';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

const looks = {
  success: { name: 'checkmark', tone: 'success' },
  problem: { name: 'alert', tone: 'danger' },
  news: { name: 'notifications', tone: 'strong' },
} as const;

function ToastCard({ message }: { message: ToastMessage }) {
  const { kind, text, action } = message;
  // The library hides a toast only in the topmost outlet, and would leave one that lies under a sheet.
  const isCurrent = useToast((toast) => toast.message === message);
  if (!isCurrent) return null;

  function act() {
    hideToast();
    action?.onPress();
  }
  return (
    <View style={[styles.frame, kind === 'success' && !action && styles.passing]}>
      <Inline role="alert" style={styles.toast}>
        <IconTile {...looks[kind]} size={34} />
        <Text variant="label" fill>
          {text}
        </Text>
        {action && <Button compact label={action.label} onPress={act} />}
      </Inline>
    </View>
  );
}

const config = {
  message: ({ props, isVisible }: ToastConfigParams<ToastMessage>) =>
    isVisible && <ToastCard message={props} />,
};

/** Where toasts appear. A sheet has its own, because it covers the app's. */
export function ToastOutlet() {
  const insets = useSafeAreaInsets();
  return <Toast type="message" config={config} topOffset={insets.top + space.small} />;
}

export function ToastHost() {
  const message = useToast((toast) => toast.message);

  // Shown from an effect, so that a sheet closing at the same moment has already given up its outlet.
  useEffect(() => {
    if (!message) return Toast.hide();
    const visibilityTime = message.action ? 8000 : message.kind === 'success' ? 2000 : 4500;
    Toast.show({ props: message, visibilityTime });
    AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);

  return <ToastOutlet />;
}

const styles = StyleSheet.create({
  frame: { width: '100%', paddingHorizontal: space.gap },
  // It covers the Back button, which is often the next thing that a person taps.
  passing: { pointerEvents: 'none' },
  toast: {
    padding: space.gap,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
