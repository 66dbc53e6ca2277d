import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Footer } from '../../components/Screen';
import { SPACE } from '../../constants/theme';
import { useStack } from '../../navigation/routes';
import type { GuideRecord } from '../../services/storage/guides';
import { useStartDrawing } from '../session/useStartDrawing';

/** The ways back to an artwork's guide: to look at it, or to draw it again. */
export function GuideButtons({ guide }: { guide: GuideRecord }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const startDrawing = useStartDrawing();
  const hasSteps = guide.steps.length > 0;
  return (
    <Footer>
      <View style={[layout.columns, { gap: SPACE.s }]}>
        {hasSteps && (
          <Button
            kind="secondary"
            icon={Eye}
            label={t('museum.seeGuide')}
            onPress={() => navigation.navigate('GuidePreview', { guide })}
            style={layout.share}
          />
        )}
        <Button
          icon={Pencil}
          label={t('museum.drawAgain')}
          onPress={() => startDrawing(guide, hasSteps ? 'paper' : 'ar')}
          style={layout.share}
        />
      </View>
    </Footer>
  );
}
