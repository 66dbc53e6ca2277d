import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { Touchable } from '../../components/Touchable';
import { RADIUS, TOUCH } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useServices } from '../../hooks/useServices';
import type { GuideRecord } from '../../services/storage/guides';

/** A thumbnail of the photo that a guide came from, if any. A tap shows it large. */
export function SourcePhoto({ guide }: { guide: GuideRecord }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { width } = useContentSize();
  const [isOpen, setIsOpen] = useState(false);
  if (!guide.sourcePhotoPath) return null;

  const source = { uri: files.getUri(guide.sourcePhotoPath) };
  return (
    <>
      <Touchable label={t('photo.yours')} onPress={() => setIsOpen(true)} style={styles.thumbnail}>
        <Image source={source} style={styles.thumbnail} />
      </Touchable>
      {isOpen && (
        <Dialog title={t('photo.yours')} onClose={() => setIsOpen(false)}>
          <Image
            aria-label={t('photo.yours')}
            source={source}
            resizeMode="contain"
            style={{ width, height: width }}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: TOUCH.least, height: TOUCH.least, borderRadius: RADIUS.inner },
});
