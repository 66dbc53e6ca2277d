import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scan from 'lucide-react-native/icons/scan';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Level } from '../../common/levels';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { LevelTabs } from '../../components/LevelTabs';
import { Body, Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigation/routes';
import { CoachNotice } from '../coach/CoachNotice';
import { useCoach } from '../coach/useCoach';
import { useStartDrawing } from '../session/useStartDrawing';
import { FinishedPicture } from './FinishedPicture';
import { StepThumbnails } from './StepThumbnails';
import { requestGuide } from './requestGuide';

export function GuidePreviewScreen({ route }: ScreenProps<'GuidePreview'>) {
  const { t } = useTranslation();
  const theme = useTheme();
  const language = useLanguage();
  const coach = useCoach();
  const startDrawing = useStartDrawing();
  const [{ guide, photo, note, attempt }, setTake] = useState({ ...route.params, attempt: 0 });
  const isFree = coach.isAvailable && coach.state !== 'thinking';
  const canRetake = guide.source !== 'lesson';

  const prepareFirstStep = useEffectEvent(() =>
    coach.prepare(guide.steps[0].instruction, guide.language),
  );
  useEffect(() => prepareFirstStep(), [guide]);

  function retake(level: Level, nextAttempt: number) {
    const order = {
      prompt: guide.prompt ?? undefined,
      photo,
      level,
      language,
      attempt: nextAttempt,
    };
    coach.request(requestGuide(order), take => setTake({ ...take, attempt: nextAttempt }));
  }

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
      />
      <Body>
        {canRetake && <CoachNotice coach={coach} during="drawing" guideLevel={guide.level} />}
        <FinishedPicture key={guide.id} guide={guide} photo={photo} />
        <View>
          <Text variant="title" role="heading" language={guide.language}>
            {guide.title}
          </Text>
          <Text
            hint
          >{`${t('guide.steps', { count: guide.steps.length })} · ${t(`levels.${guide.level}`)}`}</Text>
          {note && (
            <Text variant="small" colour={theme.accentText}>
              {note}
            </Text>
          )}
        </View>
        <StepThumbnails steps={guide.steps} />
        {canRetake && (
          <LevelTabs
            chosen={guide.level}
            disabled={!isFree}
            onChoose={level => retake(level, attempt)}
          />
        )}
      </Body>
      <Footer>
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
          {canRetake && (
            <Button
              kind="secondary"
              icon={RefreshCw}
              label={t('guide.tryAgain')}
              disabled={!isFree}
              isBusy={coach.state === 'thinking'}
              onPress={() => retake(guide.level, attempt + 1)}
              style={layout.share}
            />
          )}
        </View>
      </Footer>
    </Screen>
  );
}
