import type { Day } from '@shiftreel/core';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Remark } from '../../components/Remark';
import { PageBody } from '../../components/PageBody';
import type { KeptVideo } from '../../utils/videos/KeptVideo';
import { useCompressionSetup } from '../../utils/videos/useCompressionSetup';
import { Footer } from '../shared/Footer';
import { ModeSelector } from '../shared/ModeSelector';
import { offerLabel } from '../shared/wording';
import { CompressButton } from './CompressButton';
import { Prediction } from './Prediction';
import { SizeInput } from './SizeInput';

interface CompressionFormProps {
  video: KeptVideo;
  date: Day;
  preview: ReactNode;
}

export function CompressionForm({ video, date, preview }: CompressionFormProps): ReactNode {
  const { form, change, accept, fieldError, obstacle, plan, isStarting, start } = useCompressionSetup(
    video,
    date,
  );
  const offer = obstacle?.offer;
  return (
    <>
      <PageBody>
        {preview}
        <ModeSelector label="Mode" value={form.mode} onChange={(mode) => change({ mode })} />
        <SizeInput form={form} invalid={!plan} onChange={change} />
        {fieldError !== null && <Remark kind="error" text={fieldError} />}
        {obstacle && (
          <Banner
            tone="error"
            text={obstacle.message}
            action={offer ? { label: offerLabel(offer), onPress: () => accept(offer) } : undefined}
          />
        )}
        {plan && <Prediction video={video} plan={plan} />}
      </PageBody>
      <Footer>
        <CompressButton date={date} busy={isStarting} start={start} />
      </Footer>
    </>
  );
}
