import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Box } from '../../common/geometry';
import { CANVAS, getAllStrokes } from '../../common/guide';
import { Dialog } from '../../components/Dialog';
import { PaperCard } from '../../components/PaperCard';
import { Picture } from '../../components/strokes/Picture';
import { Touchable } from '../../components/Touchable';
import { PAPER, RADIUS } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import type { GuideRecord } from '../../services/storage/guides';

type Props = { guide: GuideRecord; viewport?: Box };

/** The finished picture, small, with the piece on show marked. A tap enlarges it. */
export function OverviewMap({ guide, viewport }: Props) {
  const { t } = useTranslation();
  const { width, isShort } = useContentSize();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable label={t('session.finishedPicture')} onPress={() => setIsOpen(true)}>
        <MarkedPicture guide={guide} viewport={viewport} size={isShort ? 52 : 76} />
      </Touchable>
      {isOpen && (
        <Dialog title={guide.title} onClose={() => setIsOpen(false)}>
          <MarkedPicture guide={guide} viewport={viewport} size={width} />
        </Dialog>
      )}
    </>
  );
}

function MarkedPicture({ guide, viewport, size }: Props & { size: number }) {
  const scale = size / CANVAS;
  return (
    <PaperCard style={styles.card}>
      <Picture strokes={getAllStrokes(guide)} fills={guide.fills} size={size} />
      {viewport && (
        <View
          style={[
            styles.mark,
            {
              left: viewport.x * scale,
              top: viewport.y * scale,
              width: viewport.width * scale,
              height: viewport.height * scale,
            },
          ]}
        />
      )}
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.inner, direction: 'ltr' },
  mark: { position: 'absolute', borderWidth: 2, borderColor: PAPER.newInk, borderRadius: 6 },
});
