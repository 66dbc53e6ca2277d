import { useTranslation } from 'react-i18next';
import type { Size } from '../../common/geometry';
import { PillTabs } from '../../components/PillTabs';
import type { Presentation } from '../../services/storage/artworks';
import { DisplayChoices } from './DisplayChoices';

const VERSIONS = ['tidied', 'original'] as const;

type Props = {
  uri: string;
  shape: Size;
  hasScan: boolean;
  chosen: Presentation;
  onChange(changes: Partial<Presentation>): void;
};

/** How a drawing hangs: in which frame, and as the tidied scan or the original photo. */
export function PresentationChoices({ uri, shape, hasScan, chosen, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <DisplayChoices
        uri={uri}
        shape={shape}
        chosen={chosen.display}
        onChoose={display => onChange({ display })}
      />
      {hasScan && (
        <PillTabs
          options={VERSIONS}
          chosen={chosen.showsScan ? 'tidied' : 'original'}
          getLabel={version => t(`review.${version}`)}
          onChoose={version => onChange({ showsScan: version === 'tidied' })}
        />
      )}
    </>
  );
}
