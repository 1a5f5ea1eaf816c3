import { type ReactNode, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { PageBody } from '../../components/PageBody';
import { PageHeader } from '../../components/PageHeader';
import { dateFault } from '../../utils/days/dateFault';
import { useToday } from '../../utils/days/useToday';
import type { PageProps } from '../../utils/navigation/Routes';
import { useServices } from '../../utils/services/ServicesContext';
import { useHeldVideo } from '../../utils/videos/useHeldVideo';
import { DayPicker } from '../shared/DayPicker';
import { Footer } from '../shared/Footer';
import { usePageVideo } from '../shared/usePageVideo';
import { VideoPreview } from '../shared/VideoPreview';

export function SharePage({ navigation }: PageProps<'Share'>): ReactNode {
  const { intake } = useServices();
  const today = useToday();
  const [date, setDate] = useState(today);
  const givenDate = useHeldVideo()?.date;
  const held = usePageVideo(null, () => {
    if (!givenDate) navigation.goBack();
    else
      navigation.reset({ routes: [{ name: 'Home' }, { name: 'Compression', params: { date: givenDate } }] });
  });

  return (
    <Page>
      <PageHeader title="Shared video" subtitle="Which day is it for?" onBack={() => navigation.goBack()} />
      <PageBody>
        {held && held.leftOut > 0 && (
          <Banner text={`This is the first of ${held.leftOut + 1} videos. Share the others one at a time`} />
        )}
        {held && <VideoPreview held={held} />}
        <Card>
          <DayPicker value={date} onChange={setDate} />
        </Card>
      </PageBody>
      <Footer>
        <Button
          label="Continue"
          disabled={dateFault(date, today) !== null}
          onPress={() => void intake.setDate(date)}
        />
      </Footer>
    </Page>
  );
}
