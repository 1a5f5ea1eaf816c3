import { ListChecks, Video } from '../../components/icons';

export const ITEM_ICONS = { Video, Report: ListChecks };
