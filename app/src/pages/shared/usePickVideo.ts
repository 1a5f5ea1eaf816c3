import { useNavigation } from '@react-navigation/native';
import type { Day } from '@shiftreel/core';
import { useState } from 'react';

import type { PickerSource } from '../../utils/device/VideoPicker';
import type { Navigator } from '../../utils/navigation/Routes';
import { useServices } from '../../utils/services/ServicesContext';

interface PickVideo {
  /** A phone's picker closes first, and then takes its time to copy or download the video. */
  isPicking: boolean;
  pick: () => void;
  /** Null where "Pick video" is the file manager already, and while picking. */
  browseFiles: (() => void) | null;
}

/** Opens the system's picker, and then Compression setup. */
export function usePickVideo(date: Day): PickVideo {
  const { device, intake } = useServices();
  const navigation = useNavigation<Navigator>();
  const [usual, other] = device.picker.sources;
  const [isPicking, setIsPicking] = useState(false);

  const pickFrom = async (source: PickerSource): Promise<void> => {
    setIsPicking(true);
    const wasPicked = await intake.pick(source, date);
    setIsPicking(false);
    if (wasPicked) navigation.navigate('Compression', { date });
  };
  return {
    isPicking,
    pick: () => void pickFrom(usual),
    browseFiles: other && !isPicking ? () => void pickFrom(other) : null,
  };
}
