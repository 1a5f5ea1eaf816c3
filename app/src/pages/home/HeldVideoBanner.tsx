import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Video } from '../../components/icons';
import type { Navigator } from '../../utils/navigation/Routes';
import { useHeldVideo } from '../../utils/videos/useHeldVideo';

/** Leads back to a video whose setup was open when the app was closed. */
export function HeldVideoBanner(): ReactNode {
  const navigation = useNavigation<Navigator>();
  const date = useHeldVideo()?.date;
  if (!useIsFocused() || !date) return null;
  return (
    <Banner
      icon={Video}
      text="You were setting up a video"
      action={{ label: 'Resume', onPress: () => navigation.navigate('Compression', { date }) }}
    />
  );
}
