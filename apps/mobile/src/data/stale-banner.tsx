import type { ReactNode } from 'react';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/strings';
import { Banner } from '../ui/banner';
import type { Press } from '../ui/touchable';
import { type AnyProblem, useProblemText } from './problem-text';
import { useOnline } from './use-online';

interface StaleBannerProps {
  problem: AnyProblem | undefined;
  onRetry: Press;
}

/** Stands over data whose refresh has failed. Offline, the screen's own banner already says why. */
export function StaleBanner({ problem, onRetry }: StaleBannerProps): ReactNode {
  const common = useStrings(commonStrings);
  const online = useOnline();
  const textOf = useProblemText();
  const message = problem && textOf(problem);
  if (!message || !online) return null;
  return <Banner flush message={message} action={{ label: common.retry, onPress: onRetry }} />;
}
