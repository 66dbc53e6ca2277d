import ImageIcon from 'lucide-react-native/icons/image';
import Layers from 'lucide-react-native/icons/layers';
import Spline from 'lucide-react-native/icons/spline';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { listLayerChoices, resolveLayers } from './photoLayers';
import type { Trace } from './useTrace';

const ICONS = { lines: Spline, photo: ImageIcon, both: Layers };

/** For a guide from a photo. It names what a tap will show: Photo, Both or Lines, in turn. */
export function LayersButton({ trace: { drawing, overlay, store } }: { trace: Trace }) {
  const { t } = useTranslation();
  const choices = listLayerChoices(drawing.guide);
  if (choices.length === 1) return null;
  const shown = resolveLayers(drawing.guide, overlay.layers);
  const next = choices[(choices.indexOf(shown) + 1) % choices.length];
  return (
    <Button
      isRepeatable
      shape="pill"
      kind="neutral"
      icon={ICONS[next]}
      label={t(`trace.layers.${next}`)}
      onPress={() => store.setOptions({ layers: next })}
      style={{ marginStart: 'auto' }}
    />
  );
}
