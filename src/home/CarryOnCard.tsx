import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { PaperCard } from '../../components/PaperCard';
import { Picture } from '../../components/strokes/Picture';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/theme';
import { useSave } from '../../hooks/useSave';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useTheme } from '../../hooks/useTheme';
import { useStack } from '../../navigation/routes';
import { readGuide } from '../../services/storage/guides';
import {
  findUnfinishedSession,
  updateSession,
  type Session,
} from '../../services/storage/sessions';

/** Offers the unfinished drawing, if there is one. */
export function CarryOnCard() {
  const session = useDbQuery('sessions', findUnfinishedSession);
  return session && <Unfinished session={session} />;
}

function Unfinished({ session }: { session: Session }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useStack();
  const save = useSave();
  const guide = useDbQuery('guides', readGuide, session.guideId);
  const { strokes, newStrokeFrom } = guide.steps[session.currentStep];

  return (
    <Card style={[layout.row, styles.card]}>
      <Touchable
        label={`${t('home.carryOn')}, ${guide.title}`}
        onPress={() => navigation.navigate('Drawing', { sessionId: session.id })}
        style={[layout.fill, layout.row]}
      >
        <PaperCard style={styles.picture}>
          <Picture strokes={strokes} newStrokeFrom={newStrokeFrom} size={56} />
        </PaperCard>
        <View style={layout.fill}>
          <Text variant="label" colour={theme.accentText}>
            {t('home.carryOn')}
          </Text>
          <Text variant="small" language={guide.language} numberOfLines={1}>
            {guide.title}
          </Text>
          <Text variant="small" hint>
            {t('session.stepOf', { step: session.currentStep + 1, steps: guide.steps.length })}
          </Text>
        </View>
      </Touchable>
      <Button
        shape="round"
        kind="quiet"
        icon={X}
        label={t('home.putAway')}
        onPress={() => save(db => updateSession(db, session.id, { state: 'abandoned' }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACE.s },
  picture: { borderRadius: RADIUS.inner },
});
