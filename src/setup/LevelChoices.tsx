import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LEVELS, type Level } from '../../common/levels';
import { ChoiceCard } from '../../components/Card';
import { layout } from '../../components/layout';
import { TintedPicture } from '../../components/PictureTile';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useServices } from '../../hooks/useServices';
import { LESSONS } from '../inspiration/lessons';

const EXAMPLE_IDS = ['sun', 'puppy', 'wolf', 'twoPears'];
const EXAMPLES = LEVELS.flatMap(level =>
  LESSONS.filter(lesson => lesson.level === level && EXAMPLE_IDS.includes(lesson.id)),
);

export function LevelChoices({
  chosen,
  onChoose,
}: {
  chosen: Level;
  onChoose(level: Level): void;
}) {
  const { t } = useTranslation();
  const { bundled } = useServices();
  const { isShort } = useContentSize();
  return (
    <View role="radiogroup" style={styles.choices}>
      {EXAMPLES.map(lesson => {
        const { level } = lesson;
        const [name, about] = [t(`levels.${level}`), t(`setup.levels.${level}`)];
        return (
          <ChoiceCard
            key={level}
            label={`${name}, ${about}`}
            isChosen={level === chosen}
            onPress={() => onChoose(level)}
            style={[layout.row, styles.choice]}
          >
            <View style={{ width: isShort ? 52 : 96 }}>
              <TintedPicture
                source={bundled.lessonThumbnail(lesson.thumbUrl)}
                level={level}
                index={lesson.order}
              />
            </View>
            <View style={layout.fill}>
              <Text variant={isShort ? 'label' : 'heading'}>{name}</Text>
              <Text variant="small" hint>
                {about}
              </Text>
            </View>
          </ChoiceCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACE.s }, choice: { padding: SPACE.s } });
