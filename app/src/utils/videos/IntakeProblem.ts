import { type DeviceFault, deviceFaultOf } from '../device/DeviceError';

export interface IntakeProblem {
  title: string;
  message: string;
  /** True when the cure lies in the system's settings. */
  needsSettings?: boolean;
}

const PROBLEMS: Partial<Record<DeviceFault, IntakeProblem>> = {
  permission: {
    title: 'No access to your videos',
    message:
      "Shiftreel needs access to your video library to pick the day's video. You can allow it in settings.",
    needsSettings: true,
  },
  noSpace: {
    title: 'Not enough free space',
    message: 'Shiftreel keeps a copy of the video until it is sent. Free some space and pick it again.',
  },
  offline: {
    title: 'A connection is needed first',
    message: 'This browser has yet to fetch what it needs to read videos. Pick it again once you are online.',
  },
  empty: {
    title: 'This file is empty',
    message: 'The recording may not have been saved. Pick another video.',
  },
  notVideo: {
    title: "This file isn't a video",
    message: 'Pick an MP4, MOV or WebM recording that has a picture.',
  },
  truncated: {
    title: 'This video is cut short',
    message: 'Its recording or download did not finish. Pick a whole copy of it.',
  },
};

const UNREADABLE: IntakeProblem = {
  title: "Couldn't open this video",
  message: 'If it is kept in the cloud, download it first. Then pick it again.',
};

export const COPY_CUT_OFF: IntakeProblem = {
  title: "Your video wasn't kept",
  message: 'Shiftreel was interrupted while copying it. Pick it again.',
};

export function intakeProblemFor(error: unknown): IntakeProblem {
  const fault = deviceFaultOf(error);
  return (fault && PROBLEMS[fault]) ?? UNREADABLE;
}
