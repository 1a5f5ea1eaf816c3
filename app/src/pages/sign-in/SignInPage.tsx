import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { MessageCircle, Video } from '../../components/icons';
import { Page, PageFooter } from '../../components/Page';
import { PageBody } from '../../components/PageBody';
import { Text } from '../../components/Text';
import { useServices } from '../../utils/services/ServicesContext';
import { useHeldVideo } from '../../utils/videos/useHeldVideo';
import { ProblemBanner } from './ProblemBanner';
import { Welcome } from './Welcome';

export function SignInPage(): ReactNode {
  const { auth } = useServices();
  const { busy, problem } = useStore(auth.state);
  const held = useHeldVideo();
  return (
    <Page>
      <PageBody>
        <Welcome />
      </PageBody>
      <PageFooter>
        {held && !problem && <Banner icon={Video} text="Your video is kept. Sign in to send it" />}
        {problem && <ProblemBanner problem={problem} onRetry={() => void auth.retry()} />}
        <Button
          label="Continue with messenger"
          icon={MessageCircle}
          busy={busy}
          onPress={() => void auth.signIn()}
        />
        <Text $type="detail" $centred>
          No password needed
        </Text>
      </PageFooter>
    </Page>
  );
}
