import { useTranslation } from 'react-i18next';
import { LEVELS, type Level } from '../common/levels';
import { PillTabs } from './PillTabs';

type Props = { chosen: Level; disabled?: boolean; onChoose(level: Level): void };

export function LevelTabs(props: Props) {
  const { t } = useTranslation();
  return <PillTabs options={LEVELS} getLabel={level => t(`levels.${level}`)} {...props} />;
}
