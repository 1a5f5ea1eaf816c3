import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Day } from '@shiftreel/core';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Navigator } from '../../utils/navigation/Routes';
import { useServices } from '../../utils/services/ServicesContext';
import type { HeldVideo } from '../../utils/videos/HeldVideo';
import { useHeldVideo } from '../../utils/videos/useHeldVideo';

/**
 * Ties a page to the video held for `date`, or to the shared one that has no date yet. Backing out of the page
 * discards the video. Once the video has moved on, `onGone` takes the user on too.
 */
export function usePageVideo(date: Day | null, onGone: () => void): HeldVideo | undefined {
  const { intake } = useServices();
  const navigation = useNavigation<Navigator>();
  const isFocused = useIsFocused();
  const held = useHeldVideo();
  const isHere = held?.date === date;

  const leave = useEffectEvent(onGone);
  useEffect(() => {
    if (!isFocused) return;
    if (isHere) return navigation.addListener('beforeRemove', () => void intake.discard());
    leave();
  }, [isFocused, isHere, navigation, intake]);

  // The page keeps showing it while it slides away.
  const [shown, setShown] = useState<HeldVideo>();
  if (isHere && held !== shown) setShown(held);
  return shown;
}
