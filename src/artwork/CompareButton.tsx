import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Size } from '../../common/geometry';
import { getAllStrokes } from '../../common/guide';
import { isChildLevel } from '../../common/levels';
import { fitInside } from '../../components/AspectFitBox';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { layout } from '../../components/layout';
import { getStrokeStyle } from '../../components/strokes/strokeStyle';
import { PAPER, RADIUS } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useLearnerLevel } from '../../hooks/useLearnerLevel';
import type { GuideRecord } from '../../services/storage/guides';

const GUIDE_LINE = { width: 4, opacity: 0.7 };

type Props = { guide: GuideRecord; uri: string; scan: Size & { guideTransform?: number[] } };

/** For a teen or an adult whose drawing matched its guide: shows the guide laid over the scan. */
export function CompareButton({ guide, uri, scan }: Props) {
  const { t } = useTranslation();
  const { width, screenHeight } = useContentSize();
  const level = useLearnerLevel(guide.level);
  const [isOpen, setIsOpen] = useState(false);
  if (!scan.guideTransform || isChildLevel(level)) return null;

  const size = fitInside({ width, height: screenHeight * 0.62 }, scan);
  const outlines = getAllStrokes(guide).filter(({ role = 'line' }) => role === 'line');
  return (
    <>
      <Button
        shape="pill"
        kind="secondary"
        icon={Layers}
        label={t('review.compare')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('review.compare')} onClose={() => setIsOpen(false)}>
          <View style={[size, styles.picture]}>
            <Image aria-label={t('review.yourDrawing')} source={{ uri }} style={size} />
            <View style={layout.overlay}>
              <Svg {...size} viewBox={`0 0 ${scan.width} ${scan.height}`}>
                <Path
                  testID="guide over scan"
                  d={outlines.map(stroke => stroke.d).join('')}
                  transform={`matrix(${scan.guideTransform.join(' ')})`}
                  {...getStrokeStyle('line', PAPER.newInk, GUIDE_LINE.width, GUIDE_LINE.opacity)}
                />
              </Svg>
            </View>
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', borderRadius: RADIUS.inner, overflow: 'hidden' },
});
