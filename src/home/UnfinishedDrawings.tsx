import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HorizontalList } from '../../components/HorizontalScrollRow';
import { layout } from '../../components/layout';
import { PaperCard } from '../../components/PaperCard';
import { Picture } from '../../components/strokes/Picture';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useStack } from '../../navigation/routes';
import { readGuide } from '../../services/storage/guides';
import { type Session, listUnfinishedSessions } from '../../services/storage/sessions';
import { useEndSession } from '../session/useEndSession';

const PICTURE_SIZE = 56;
/** With several drawings, this much of the next card shows, so that the row is seen to scroll. */
const NEXT_CARD_PEEK = 28;

/** Every drawing that has been neither hung nor put away, newest first. */
export function UnfinishedDrawings() {
  const sessions = useDbQuery('sessions', listUnfinishedSessions);
  const { width } = useContentSize();
  if (sessions.length === 0) return null;
  const cardWidth = sessions.length > 1 ? width - NEXT_CARD_PEEK : width;
  return (
    <HorizontalList
      data={sessions}
      initialNumToRender={2}
      renderItem={({ item }) => <UnfinishedCard session={item} width={cardWidth} />}
    />
  );
}

function UnfinishedCard({ session, width }: { session: Session; width: number }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useStack();
  const { files } = useServices();
  const endSession = useEndSession();
  const guide = useDbQuery('guides', readGuide, session.guideId);
  const step = guide.steps.at(session.currentStep);

  return (
    <Card style={[layout.row, styles.card, { width }]}>
      <Touchable
        label={`${t('home.carryOn')}, ${guide.title}`}
        onPress={() => navigation.navigate('Drawing', { sessionId: session.id })}
        style={[layout.fill, layout.row]}
      >
        <PaperCard style={styles.picture}>
          {step && (
            <Picture
              strokes={step.strokes}
              newStrokeFrom={step.newStrokeFrom}
              size={PICTURE_SIZE}
            />
          )}
          {!step && guide.sourcePhotoPath && (
            <Image source={{ uri: files.getUri(guide.sourcePhotoPath) }} style={styles.picture} />
          )}
        </PaperCard>
        <View style={layout.fill}>
          <Text variant="label" colour={theme.accentText}>
            {t('home.carryOn')}
          </Text>
          <Text variant="small" language={guide.language} numberOfLines={1}>
            {guide.title}
          </Text>
          {step && (
            <Text variant="small" hint>
              {t('session.stepOf', { step: session.currentStep + 1, steps: guide.steps.length })}
            </Text>
          )}
        </View>
      </Touchable>
      <Button
        shape="round"
        kind="quiet"
        icon={X}
        label={t('home.putAway')}
        onPress={() => endSession(session.id, 'abandoned')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACE.s },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: RADIUS.inner },
});
