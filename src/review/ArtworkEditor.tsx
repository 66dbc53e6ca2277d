import Camera from 'lucide-react-native/icons/camera';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { Body, Footer, Screen } from '../../components/Screen';
import { SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useTheme } from '../../hooks/useTheme';
import { type Photo, toDataUri } from '../../services/photo';
import type { Presentation } from '../../services/storage/artworks';
import type { GuideRecord } from '../../services/storage/guides';
import type { Session } from '../../services/storage/sessions';
import { CompareButton } from '../artwork/CompareButton';
import { PictureFrame } from '../artwork/PictureFrame';
import { PresentationChoices } from '../artwork/PresentationChoices';
import { CoachBubble } from '../coach/CoachBubble';
import { CoachNotice } from '../coach/CoachNotice';
import { PromptBird } from '../coach/PromptBird';
import type { ScreenCoach } from '../coach/useCoach';
import { LeaveDialog } from './LeaveDialog';
import type { ReviewState } from './useReview';
import { useSaveArtwork } from './useSaveArtwork';

const PICTURE_SHARE_OF_SCREEN = { short: 0.3, tall: 0.36 };

type Props = {
  photo: Photo;
  review: ReviewState;
  coach: ScreenCoach;
  session?: Session;
  guide?: GuideRecord;
};

/** The photographed drawing, what the coach sees in it, and the choice of how to hang it. */
export function ArtworkEditor({ photo, review, coach, session, guide }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { width, screenHeight, isShort } = useContentSize();
  const [presentation, setPresentation] = useState<Presentation>({
    display: 'frame_wood',
    showsScan: true,
  });
  const [hang, isHanging] = useSaveArtwork(review);
  const { verdict } = review;
  const scan = verdict?.review?.scan;
  const picture = scan && presentation.showsScan ? scan : photo;
  const uri = toDataUri(picture.base64);
  const isLooking = coach.state === 'thinking';
  const room = {
    width: width - SPACE.xl,
    height: screenHeight * PICTURE_SHARE_OF_SCREEN[isShort ? 'short' : 'tall'],
  };

  return (
    <Screen background={theme.wall}>
      <Header title={t('review.yourDrawing')}>
        <Button
          shape="round"
          kind="neutral"
          icon={RotateCw}
          label={t('review.rotate')}
          disabled={isLooking || isHanging}
          isRepeatable
          onPress={() => review.rotate(photo)}
        />
      </Header>
      <Body>
        <View style={[layout.centred, styles.wall]}>
          <PictureFrame uri={uri} display={presentation.display} shape={picture} room={room} />
        </View>
        {isLooking && <CoachBubble mood="thinking" text={t('review.looking')} />}
        {verdict && (
          <CoachBubble
            mood={coach.state}
            text={verdict.feedback}
            onReplay={coach.isAvailable ? () => coach.say(verdict.feedback) : undefined}
          />
        )}
        {!verdict && (
          <CoachNotice
            coach={coach}
            during="review"
            guideLevel={guide?.level}
            sessionId={session?.id}
          />
        )}
        {!verdict && !isLooking && coach.isAvailable && (
          <Button
            shape="pill"
            kind="secondary"
            icon={RefreshCw}
            label={t('common.tryAgain')}
            onPress={() => review.showCoach(photo)}
          />
        )}
        <PresentationChoices
          uri={uri}
          shape={picture}
          hasScan={scan !== undefined}
          chosen={presentation}
          onChange={changes => setPresentation({ ...presentation, ...changes })}
        />
        {guide && scan && <CompareButton guide={guide} uri={toDataUri(scan.base64)} scan={scan} />}
      </Body>
      <Footer>
        <View style={[layout.row, styles.actions]}>
          <PromptBird coach={coach} prompt={t('prompts.hang')} />
          <Button
            shape="tile"
            kind="secondary"
            icon={Camera}
            label={t('review.retake')}
            disabled={isHanging}
            onPress={review.discard}
            style={styles.retake}
          />
          <Button
            label={t(verdict && !scan ? 'review.hangAnyway' : 'review.hang')}
            disabled={review.isRotating}
            isBusy={isHanging}
            onPress={() => hang({ photo, session, ...presentation })}
            style={layout.fill}
          />
        </View>
      </Footer>
      <LeaveDialog />
    </Screen>
  );
}

const styles = StyleSheet.create({
  wall: { flexGrow: 1, paddingVertical: SPACE.xs },
  actions: { gap: SPACE.s },
  retake: { paddingHorizontal: SPACE.m },
});
