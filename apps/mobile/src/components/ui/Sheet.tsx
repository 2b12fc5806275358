import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheets } from '../../stores/sheets';
import { colors, radius, space } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Inline } from './Layout';
import { useFocusedFieldInView } from './scrolling';
import { Text } from './Text';
import { ToastOutlet } from './ToastHost';

interface Props {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Once it has gone. Open another sheet from here: iOS shows one at a time. */
  onClosed?: () => void;
  /** Fills the screen, for a list that scrolls by itself. */
  holdsList?: boolean;
  toolbar?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

const countSheet = (step: 1 | -1) =>
  useSheets.setState(({ shownCount }) => ({ shownCount: shownCount + step }));

/** A modal's content is unmounted once iOS has dismissed it. `onModalHide` comes before that. */
function Presence({ onGone }: { onGone: () => void }) {
  const leave = useEffectEvent(onGone);
  useEffect(() => {
    countSheet(1);
    return () => {
      countSheet(-1);
      leave();
    };
  }, []);
  return null;
}

function ScrollingContent(content: Pick<ViewProps, 'style' | 'children'>) {
  const { scrollViewRef, contentRef } = useFocusedFieldInView();
  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
      <View ref={contentRef} collapsable={false} {...content} />
    </ScrollView>
  );
}

export function Sheet({ title, isOpen, onClose, onClosed, holdsList, toolbar, footer, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();

  return (
    <Modal
      isVisible={isOpen}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalWillShow={Keyboard.dismiss}
      deviceHeight={frame.height}
      backdropColor={colors.navy}
      backdropOpacity={0.5}
      animationInTiming={220}
      animationOutTiming={180}
      backdropTransitionOutTiming={1}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: insets.top + space.section }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, holdsList && styles.fill, { paddingBottom: insets.bottom }]}
        >
          <Column style={styles.header}>
            <Inline>
              <Text variant="section" role="heading" fill>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Inline>
            {toolbar}
          </Column>
          {holdsList ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollingContent style={[styles.content, Boolean(footer) && styles.aboveFooter]}>
              {children}
            </ScrollingContent>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      {isOpen && <ToastOutlet />}
      <Presence onGone={() => !isOpen && onClosed?.()} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  fill: { flex: 1 },
  header: { padding: space.margin, paddingBottom: space.small },
  content: {
    gap: space.margin,
    paddingHorizontal: space.margin,
    paddingTop: space.tight,
    paddingBottom: space.margin,
  },
  aboveFooter: { paddingBottom: space.small },
  footer: {
    gap: space.small,
    paddingHorizontal: space.margin,
    paddingTop: space.gap,
    paddingBottom: space.margin,
  },
});
