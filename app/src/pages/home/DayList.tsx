import type { Day } from '@shiftreel/core';
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { useTheme } from 'styled-components/native';

import { EmptyState } from '../../components/EmptyState';
import { Video } from '../../components/icons';
import { Stack } from '../../components/layout';
import { Loading } from '../../components/Loading';
import { PAGE_CONTENT } from '../../components/PageBody';
import { periodHeadings } from '../../utils/days/dayNames';
import { useHistory } from '../../utils/days/useHistory';
import { useWorkspace } from '../../utils/services/WorkspaceContext';
import { ConnectionBanner } from '../shared/ConnectionBanner';
import { DayCard } from './DayCard';
import { HeldVideoBanner } from './HeldVideoBanner';
import { TodayCard } from './TodayCard';

export function DayList({ today, onOpen }: { today: Day; onOpen: (date: Day) => void }): ReactNode {
  const { colours } = useTheme();
  const { refresh } = useWorkspace();
  const { dates, isEmpty, isLoading, isLoadingOlder, error, loadOlder } = useHistory(today);
  const headings = useMemo(() => periodHeadings(dates, today), [dates, today]);
  const [isPulled, setIsPulled] = useState(false);

  const pull = (): void => {
    setIsPulled(true);
    void refresh().finally(() => setIsPulled(false));
  };

  return (
    <FlatList
      data={dates}
      keyExtractor={(date) => date}
      renderItem={({ item: date }) => <DayCard date={date} heading={headings.get(date)} onOpen={onOpen} />}
      ListHeaderComponent={
        <Stack>
          <ConnectionBanner error={error} />
          <HeldVideoBanner />
          <TodayCard date={today} onOpen={onOpen} />
        </Stack>
      }
      ListEmptyComponent={<NoDays isLoading={isLoading} isEmpty={isEmpty} />}
      ListFooterComponent={isLoadingOlder ? <Loading label="Loading earlier days" /> : null}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={pull}
          tintColor={colours.primary}
          colors={[colours.primary]}
          progressBackgroundColor={colours.surface}
        />
      }
      onEndReached={loadOlder}
      onEndReachedThreshold={1}
      initialNumToRender={5}
      windowSize={3}
      contentContainerStyle={PAGE_CONTENT}
    />
  );
}

function NoDays({ isLoading, isEmpty }: { isLoading: boolean; isEmpty: boolean }): ReactNode {
  if (isLoading) return <Loading label="Loading your days" />;
  return (
    isEmpty && (
      <EmptyState
        icon={Video}
        title="No reports yet — pick today's video"
        text="Each day you work on gets a card here."
      />
    )
  );
}
