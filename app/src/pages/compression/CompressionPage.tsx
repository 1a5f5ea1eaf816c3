import { type ReactNode, useState } from 'react';

import { Page } from '../../components/Page';
import { PageBody } from '../../components/PageBody';
import { PageHeader } from '../../components/PageHeader';
import { datedName } from '../../utils/days/dayNames';
import { useToday } from '../../utils/days/useToday';
import type { PageProps } from '../../utils/navigation/Routes';
import { useHeldVideo } from '../../utils/videos/useHeldVideo';
import { DoubleTapGuard } from '../shared/DoubleTapGuard';
import { usePageVideo } from '../shared/usePageVideo';
import { VideoPreview } from '../shared/VideoPreview';
import { CompressionForm } from './CompressionForm';

export function CompressionPage({ navigation, route }: PageProps<'Compression'>): ReactNode {
  const { date } = route.params;
  const today = useToday();
  const held = usePageVideo(date, () => navigation.popTo('Day', { date }));
  // A shared video has been read already, so Compress is there at once, in the place of Continue.
  const [opensReady] = useState(Boolean(useHeldVideo()?.video));
  const preview = held && <VideoPreview held={held} />;
  return (
    <Page>
      <PageHeader
        title="Compress video"
        subtitle={datedName(date, today)}
        onBack={() => navigation.goBack()}
      />
      {held?.video ? (
        <CompressionForm key={held.id} video={held.video} date={date} preview={preview} />
      ) : (
        <PageBody>{preview}</PageBody>
      )}
      {opensReady && <DoubleTapGuard />}
    </Page>
  );
}
