import { useTranslation } from 'react-i18next';
import { LEVELS, type Level } from '../common/levels';
import { Pills } from './Pills';

type Props = { chosen: Level; disabled?: boolean; onChoose(level: Level): void };

export function LevelPills(props: Props) {
  const { t } = useTranslation();
  return <Pills options={LEVELS} labelOf={level => t(`levels.${level}`)} {...props} />;
}
