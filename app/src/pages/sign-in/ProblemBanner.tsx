import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { CloudOff } from '../../components/icons';
import type { SignInProblem } from '../../utils/auth/SignInProblem';

export function ProblemBanner({
  problem,
  onRetry,
}: {
  problem: SignInProblem;
  onRetry: () => void;
}): ReactNode {
  const text = problem.message;
  switch (problem.kind) {
    case 'offline':
      return (
        <Banner tone="warning" icon={CloudOff} text={text} action={{ label: 'Retry', onPress: onRetry }} />
      );
    case 'notLinked':
      return <Banner tone="error" title={text} text={`Ask your admin to link ${problem.account}`} />;
    case 'refused':
      return <Banner tone="error" text={text} />;
    case 'sessionEnded':
      return <Banner text={text} />;
  }
}
