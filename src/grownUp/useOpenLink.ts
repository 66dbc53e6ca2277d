import { useReportError } from '../../hooks/useReportError';
import { useServices } from '../../hooks/useServices';
import { useAskGrownUp } from './GrownUpProvider';

/** Gives a function that opens a web address, once a grown-up has passed the check. */
export function useOpenLink() {
  const { phone } = useServices();
  const askGrownUp = useAskGrownUp();
  const reportError = useReportError();

  async function open(url: string) {
    try {
      await phone.openLink(url);
    } catch (error) {
      reportError('opening a link', 'linkFailed', error);
    }
  }
  return (url: string) => askGrownUp(() => open(url));
}
