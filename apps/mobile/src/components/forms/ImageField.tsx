import { Image } from 'expo-image';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePhotoUpload } from '../../hooks/images';
import { useDevice } from '../../lib/device';
import { colors, radius } from '../../theme';
import { Button, IconButton, Inline, Notice, ProgressTrack, Thumbnail } from '../ui';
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
  const restingLabel = t(url ? 'common.changePhoto' : 'common.choosePhoto');

  return (
    <Field {...frame}>
      {showsWide && <Image source={url} style={styles.wide} />}
      <Inline gap="small">
        {!showsWide && <Thumbnail url={url} icon="image-outline" />}
        <Button
          compact
          fill
          variant="secondary"
          label={isUploading ? t('common.uploading', { percent: Math.round(progress * 100) }) : restingLabel}
          busy={isUploading}
          onPress={pickAndUpload}
        />
        {url ? (
          <IconButton icon="trash-outline" label={t('common.removePhoto')} onPress={() => onChange(null)} />
        ) : null}
      </Inline>
      {isUploading && <ProgressTrack share={progress} />}
      {isDenied && (
        <Notice icon="images-outline" message={t('common.photosDenied')}>
          <Button compact variant="secondary" label={t('common.openSettings')} onPress={openSettings} />
        </Notice>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  wide: { aspectRatio: 2.2, borderRadius: radius.image, backgroundColor: colors.recessed },
});
