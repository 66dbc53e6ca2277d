import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { whenActivated } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import type { Trace } from './useTrace';

const UNLOCK_HOLD_MS = 600;

/** Locks with a tap. Unlocking takes a hold, so that a stray touch cannot do it. */
export function LockButton({ trace: { overlay, showHint } }: { trace: Trace }) {
  const { t } = useTranslation();
  const { phone } = useServices();

  function toggle() {
    phone.hapticTick();
    overlay.change({ locked: !overlay.locked });
    showHint(overlay.locked ? undefined : 'holdToUnlock');
  }

  if (!overlay.locked)
    return (
      <Button
        shape="tile"
        kind="neutral"
        icon={LockOpen}
        label={t('trace.lock')}
        onPress={toggle}
        style={layout.fill}
      />
    );
  return (
    <Button
      shape="tile"
      kind="chosen"
      icon={Lock}
      label={t('trace.unlock')}
      delayLongPress={UNLOCK_HOLD_MS}
      onLongPress={toggle}
      onPress={() => showHint('holdToUnlock')}
      {...whenActivated(toggle)}
      style={layout.fill}
    />
  );
}
