import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../common/geometry';
import { ChoiceCard } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { DISPLAYS, type Display } from '../../services/storage/artworks';
import { PictureFrame } from './PictureFrame';

const SAMPLE = { width: 56, height: 48 };

type Props = { uri: string; shape: Size; chosen: Display; onChoose(display: Display): void };

export function DisplayChoices({ chosen, onChoose, ...picture }: Props) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.choices}>
      {DISPLAYS.map(display => (
        <ChoiceCard
          key={display}
          label={t(`review.${display}`)}
          isChosen={display === chosen}
          onPress={() => onChoose(display)}
          style={styles.choice}
        >
          <View style={[layout.centred, SAMPLE]}>
            <PictureFrame {...picture} display={display} room={SAMPLE} />
          </View>
          <Text variant="caption" centred>
            {t(`review.${display}`)}
          </Text>
        </ChoiceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: SPACE.s },
  choice: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    paddingTop: SPACE.s,
  },
});
