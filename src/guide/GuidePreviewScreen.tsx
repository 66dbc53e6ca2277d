import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { LevelTabs } from '../../components/LevelTabs';
import { Body, Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigation/routes';
import { CoachNotice } from '../coach/CoachNotice';
import { PromptBird } from '../coach/PromptBird';
import { useCoach } from '../coach/useCoach';
import { useStartDrawing } from '../session/useStartDrawing';
import { AlternativeCard } from './AlternativeCard';
import { FinishedPicture } from './FinishedPicture';
import { StepThumbnails } from './StepThumbnails';
import { useGuideDraft } from './useGuideDraft';

export function GuidePreviewScreen({ route }: ScreenProps<'GuidePreview'>) {
  const { t } = useTranslation();
  const theme = useTheme();
  const coach = useCoach();
  const startDrawing = useStartDrawing();
  const { guide, photo, note, alternative, canRegenerate, regenerate, tryAgain } = useGuideDraft(
    route.params,
    coach,
  );
  const canAsk = coach.isAvailable && coach.state !== 'thinking';

  return (
    <Screen>
      <Header
        title={
          guide.prompt && (
            <Text variant="caption" hint centred numberOfLines={2}>
              {t('common.quoted', { words: guide.prompt })}
            </Text>
          )
        }
      >
        <PromptBird coach={coach} prompt={t('prompts.preview')} />
      </Header>
      <Body>
        {canRegenerate && <CoachNotice coach={coach} during="drawing" guideLevel={guide.level} />}
        <FinishedPicture key={guide.id} guide={guide} photo={photo} />
        <View>
          <Text variant="title" role="heading" language={guide.language}>
            {guide.title}
          </Text>
          <Text
            variant="small"
            hint
          >{`${t('guide.steps', { count: guide.steps.length })} · ${t(`levels.${guide.level}`)}`}</Text>
          {note && (
            <Text variant="small" colour={theme.accentText}>
              {note}
            </Text>
          )}
        </View>
        {alternative && (
          <AlternativeCard
            subject={alternative}
            level={guide.level}
            disabled={!canAsk}
            onPress={() => regenerate({ prompt: alternative.title, photo: undefined })}
          />
        )}
        <StepThumbnails steps={guide.steps} />
      </Body>
      <Footer>
        {canRegenerate && (
          <LevelTabs
            chosen={guide.level}
            disabled={!canAsk}
            onChoose={level => regenerate({ level })}
          />
        )}
        <Button
          icon={Pencil}
          label={t('guide.startOnPaper')}
          onPress={() => startDrawing(guide, 'paper', photo)}
        />
        <View style={[layout.columns, { gap: SPACE.s }]}>
          <Button
            kind="secondary"
            icon={Scan}
            label={t('guide.arTrace')}
            onPress={() => startDrawing(guide, 'ar', photo)}
            style={layout.share}
          />
          {canRegenerate && (
            <Button
              kind="secondary"
              icon={RefreshCw}
              label={t('guide.tryAgain')}
              disabled={!canAsk}
              isBusy={coach.state === 'thinking'}
              onPress={tryAgain}
              style={layout.share}
            />
          )}
        </View>
      </Footer>
    </Screen>
  );
}
