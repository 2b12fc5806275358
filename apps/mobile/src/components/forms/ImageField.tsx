import { Image } from 'expo-image';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePhotoUpload } from '../../hooks/images';
import { useDevice } from '../../lib/device';
import { colors, radius, space } from '../../theme';
import {
  Button,
  Caption,
  Column,
  IconButton,
  Inline,
  Notice,
  Panel,
  ProgressTrack,
  Text,
  Thumbnail,
  Touchable,
} from '../ui';
import { Field, useField, type FieldProps } from './Field';

/** Holds an uploaded picture's address, or null. */
export function ImageField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { isWide?: boolean },
) {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const { value: url, onChange, frame } = useField(props);
  const { pickAndUpload, isDenied, isUploading, progress } = usePhotoUpload(onChange);
  const showsWide = Boolean(props.isWide && url);
  const restingText = t(url ? 'common.changePhoto' : 'common.choosePhoto');
  const text = isUploading ? t('common.uploading', { percent: Math.round(progress * 100) }) : restingText;

  return (
    <Field {...frame}>
      <Panel style={styles.panel}>
        {showsWide && <Image source={url} style={styles.wide} />}
        <Inline gap="tight">
          <Touchable
            aria-label={text}
            accessibilityHint={frame.label}
            aria-busy={isUploading}
            onPress={isUploading ? undefined : pickAndUpload}
            style={styles.chooser}
          >
            <Thumbnail url={showsWide ? null : url} icon="image-outline" />
            <Column gap="tight" fill>
              <Text variant="label">{text}</Text>
              {isUploading ? (
                <ProgressTrack share={progress} />
              ) : (
                <Caption>{t('business.pictureHint')}</Caption>
              )}
            </Column>
          </Touchable>
          {url ? (
            <IconButton
              icon="trash-outline"
              variant="quiet"
              label={t('common.removePhoto')}
              disabled={isUploading}
              onPress={() => onChange(null)}
            />
          ) : null}
        </Inline>
      </Panel>
      {isDenied && (
        <Notice icon="images-outline" message={t('common.photosDenied')}>
          <Button compact variant="secondary" label={t('common.openSettings')} onPress={openSettings} />
        </Notice>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.small, padding: space.small },
  chooser: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.gap, paddingRight: space.small },
  wide: { aspectRatio: 2.2, borderRadius: radius.field, backgroundColor: colors.recessed },
});
