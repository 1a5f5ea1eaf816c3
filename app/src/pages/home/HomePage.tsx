import type { Day } from '@shiftreel/core';
import { type ReactNode, useCallback, useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Heading } from '../../components/Heading';
import { IconButton } from '../../components/IconButton';
import { Calendar, FolderOpen, User, Video } from '../../components/icons';
import { COLUMN, Fill, Row } from '../../components/layout';
import { Page } from '../../components/Page';
import { useToday } from '../../utils/days/useToday';
import type { PageProps } from '../../utils/navigation/Routes';
import { Footer } from '../shared/Footer';
import { usePickVideo } from '../shared/usePickVideo';
import { DayList } from './DayList';
import { OtherDateSheet } from './OtherDateSheet';
import { ProfileMenu } from './ProfileMenu';

const BAR = { ...COLUMN, paddingLeft: 20, paddingTop: 14, paddingBottom: 10 };

export function HomePage({ navigation }: PageProps<'Home'>): ReactNode {
  const today = useToday();
  const { isPicking, pick, browseFiles } = usePickVideo(today);
  const [sheet, setSheet] = useState<'profile' | 'date' | null>(null);
  const openDay = useCallback((date: Day) => navigation.navigate('Day', { date }), [navigation]);

  return (
    <Page>
      <Row style={BAR}>
        <Fill>
          <Heading level={1} $type="headline">
            Shiftreel
          </Heading>
        </Fill>
        {browseFiles && <IconButton label="Browse files" icon={FolderOpen} onPress={browseFiles} />}
        <IconButton
          label="Profile"
          icon={User}
          fill="secondaryContainer"
          onPress={() => setSheet('profile')}
        />
      </Row>
      <DayList today={today} onOpen={openDay} />
      <Footer>
        <ButtonRow>
          <Button label="Other date" icon={Calendar} tone="tonal" onPress={() => setSheet('date')} />
          <Button label="Pick video" icon={Video} busy={isPicking} onPress={pick} />
        </ButtonRow>
      </Footer>
      {sheet === 'profile' && <ProfileMenu onClose={() => setSheet(null)} />}
      {sheet === 'date' && <OtherDateSheet today={today} onChoose={openDay} onClose={() => setSheet(null)} />}
    </Page>
  );
}
