import Camera from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { Body, Footer, Screen } from '../../components/Screen';
import { SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useTheme } from '../../hooks/useTheme';
import { toDataUri, type Photo } from '../../services/photo';
import type { Display } from '../../services/storage/artworks';
import type { GuideRecord } from '../../services/storage/guides';
import type { Session } from '../../services/storage/sessions';
import { CoachBubble } from '../coach/CoachBubble';
import { CoachNotice } from '../coach/CoachNotice';
import { useCoach } from '../coach/useCoach';
import { PictureFrame } from '../museum/PictureFrame';
import { DisplayChoices } from './DisplayChoices';
import { useSaveArtwork } from './useSaveArtwork';
import { useReview } from './useReview';

type Props = { session: Session; guide: GuideRecord; photo: Photo; onRetake(): void };

/** The photographed drawing, what the coach sees in it, and the choice of how to hang it. */
export function ArtworkEditor({ session, guide, photo, onRetake }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const column = useContentSize();
  const coach = useCoach(session.id);
  const { picture, verdict, turn } = useReview(photo, guide, coach);
  const [display, setDisplay] = useState<Display>('frame_wood');
  const isLooking = coach.state === 'thinking';
  const uri = toDataUri(picture.base64);

  const feedback = verdict?.seesDrawing ? verdict.feedback : '';
  const { hang, isHanging, leaving } = useSaveArtwork(
    { picture, session, display, feedback },
    isLooking,
  );

  return (
    <Screen background={theme.wall}>
      <Header title={t('review.yourDrawing')}>
        <Button
          shape="round"
          kind="neutral"
          icon={RotateCw}
          label={t('review.rotate')}
          disabled={isLooking}
          onPress={turn}
        />
      </Header>
      <Body>
        <View style={[layout.centred, styles.wall]}>
          <PictureFrame
            uri={uri}
            display={display}
            shape={picture}
            room={{
              width: column.width - SPACE.xl,
              height: column.screenHeight * (column.isShort ? 0.33 : 0.42),
            }}
          />
        </View>
        <DisplayChoices uri={uri} shape={picture} chosen={display} onChoose={setDisplay} />
        {isLooking && <CoachBubble mood="thinking" text={t('review.looking')} />}
        {verdict && (
          <CoachBubble
            mood={coach.state}
            text={verdict.feedback}
            onReplay={coach.isAvailable ? () => coach.say(verdict.feedback) : undefined}
          />
        )}
        {(!verdict || coach.isOnline) && (
          <CoachNotice
            coach={coach}
            during="review"
            guideLevel={guide.level}
            sessionId={session.id}
          />
        )}
      </Body>
      <Footer>
        <View style={layout.wrap}>
          <Button
            kind="secondary"
            icon={Camera}
            label={t('review.retake')}
            onPress={onRetake}
            style={layout.share}
          />
          <Button
            label={t(verdict?.seesDrawing === false ? 'review.hangAnyway' : 'review.hang')}
            isBusy={isHanging}
            onPress={hang}
            style={{ flexGrow: 4 }}
          />
        </View>
      </Footer>
      {leaving && (
        <ConfirmDialog
          title={t('review.leaveQuestion')}
          confirmLabel={t('common.goBack')}
          {...leaving}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ wall: { flexGrow: 1, paddingVertical: SPACE.s } });
