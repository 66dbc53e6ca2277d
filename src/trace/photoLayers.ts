import type { GuideRecord } from '../../services/storage/guides';
import type { OverlayOptions } from '../../services/storage/overlays';

type Layers = OverlayOptions['layers'];

/** What a guide can show. Both at once needs to know where the photo lies under the lines. */
export function listLayerChoices(guide: GuideRecord): Layers[] {
  if (!guide.sourcePhotoPath) return ['lines'];
  if (guide.steps.length === 0) return ['photo'];
  return guide.photoCorners ? ['lines', 'photo', 'both'] : ['lines', 'photo'];
}

export function resolveLayers(guide: GuideRecord, chosen: Layers) {
  const choices = listLayerChoices(guide);
  return choices.includes(chosen) ? chosen : choices[0];
}
