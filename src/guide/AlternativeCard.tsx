import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SubjectChoice } from '../../common/api';
import type { Level } from '../../common/levels';
import { CardButton } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { TintedPicture } from '../../components/PictureTile';
import { Text } from '../../components/Text';
import { SPACE, TOUCH } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';

type Props = { subject: SubjectChoice; level: Level; disabled: boolean; onPress(): void };

/** Offers the sketchbook's own drawing of what a photo shows. */
export function AlternativeCard({ subject, level, ...button }: Props) {
  const { t } = useTranslation();
  const { backend } = useServices();
  return (
    <CardButton
      label={`${t('guide.drawMine')}, ${subject.title}`}
      {...button}
      style={[layout.row, styles.card]}
    >
      <View style={styles.picture}>
        <TintedPicture
          source={{ uri: backend.pictureUrl(subject.id, level) }}
          level={level}
          index={0}
        />
      </View>
      <Text variant="label" style={layout.fill}>
        {t('guide.drawMine')}
      </Text>
      <Icon icon={ChevronRight} size={18} />
    </CardButton>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.s }, picture: { width: TOUCH.drawing } });
