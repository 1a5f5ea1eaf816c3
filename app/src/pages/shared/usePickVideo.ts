import { useNavigation } from '@react-navigation/native';
import type { Day } from '@shiftreel/core';

import type { PickerSource } from '../../utils/device/VideoPicker';
import type { Navigator } from '../../utils/navigation/Routes';
import { useServices } from '../../utils/services/ServicesContext';

interface PickVideo {
  pick: () => void;
  /** Null where "Pick video" is the file manager already. */
  browseFiles: (() => void) | null;
}

/** Opens the system's picker, and then Compression setup. */
export function usePickVideo(date: Day): PickVideo {
  const { device, intake } = useServices();
  const navigation = useNavigation<Navigator>();
  const [usual, other] = device.picker.sources;

  const pickFrom = async (source: PickerSource): Promise<void> => {
    if (await intake.pick(source, date)) navigation.navigate('Compression', { date });
  };
  return { pick: () => void pickFrom(usual), browseFiles: other ? () => void pickFrom(other) : null };
}
