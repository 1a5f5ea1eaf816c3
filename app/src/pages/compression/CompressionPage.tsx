import type { ReactNode } from 'react';

import { Page } from '../../components/Page';
import { PageBody } from '../../components/PageBody';
import { PageHeader } from '../../components/PageHeader';
import { datedName } from '../../utils/days/dayNames';
import { useToday } from '../../utils/days/useToday';
import type { PageProps } from '../../utils/navigation/Routes';
import { usePageVideo } from '../shared/usePageVideo';
import { VideoPreview } from '../shared/VideoPreview';
import { CompressionForm } from './CompressionForm';

export function CompressionPage({ navigation, route }: PageProps<'Compression'>): ReactNode {
  const { date } = route.params;
  const today = useToday();
  const held = usePageVideo(date, () => navigation.popTo('Day', { date }));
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
    </Page>
  );
}
