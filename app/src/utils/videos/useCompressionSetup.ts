import { type Day, freeSpaceNeeded, type SizeChoice } from '@shiftreel/core';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useResolved } from '../async/useResolved';
import { lackOfSpace } from '../jobs/JobFailure';
import { type Obstacle, planJob } from '../jobs/planJob';
import type { JobPlan } from '../jobs/VideoJob';
import { usePreferences } from '../preferences/usePreferences';
import { useServices } from '../services/ServicesContext';
import { useWorkspace } from '../services/WorkspaceContext';
import type { KeptVideo } from './KeptVideo';
import { defaultSizeForm, formShowing, readSizeForm, type SizeForm } from './SizeForm';

export interface CompressionSetup {
  form: SizeForm;
  change: (change: Partial<SizeForm>) => void;
  accept: (offer: SizeChoice) => void;
  /** What is wrong with the typed text. */
  fieldError: string | null;
  /** Why a well-typed size cannot be used. */
  obstacle: Obstacle | null;
  /** The prediction. It is there also when only free space is lacking. */
  plan: JobPlan | null;
  isStarting: boolean;
  /** Null while something stands in the way. Resolves to whether the job was started. */
  start: (() => Promise<boolean>) | null;
}

function useSpaceObstacle(plan: JobPlan | null): Obstacle | null {
  const { files, encoder, onScreen } = useServices().device;
  // Asked again when the user comes back, perhaps from freeing space.
  const isOnScreen = useStore(onScreen);
  const freeBytes = useResolved(
    useCallback(async () => (isOnScreen ? files.freeBytes() : undefined), [files, isOnScreen]),
  );
  if (!plan?.encoding || freeBytes === undefined) return null;

  const neededBytes = freeSpaceNeeded(plan.targetBytes, encoder.outputCopies);
  return freeBytes < neededBytes ? { message: lackOfSpace(neededBytes, freeBytes), offer: null } : null;
}

export function useCompressionSetup(video: KeptVideo, date: Day): CompressionSetup {
  const { intake } = useServices();
  const { outbox, preferences, days } = useWorkspace();
  const [form, setForm] = useState(defaultSizeForm(usePreferences(), video.bytes));
  const [isStarting, setIsStarting] = useState(false);

  const choice = readSizeForm(form, video.bytes);
  const planning = choice.ok ? planJob(video, choice.value) : null;
  const plan = planning?.plan ?? null;
  const obstacle = useSpaceObstacle(plan) ?? planning?.obstacle ?? null;

  const change = (changed: Partial<SizeForm>): void => setForm((current) => ({ ...current, ...changed }));

  const start = async (chosen: JobPlan): Promise<boolean> => {
    setIsStarting(true);
    preferences.rememberSize(chosen.choice);
    days.switchItem(date, 'sendVideo', true);
    const started = await intake.handOver((kept) => outbox.start(date, kept, chosen));
    setIsStarting(false);
    return started;
  };

  return {
    form,
    change,
    accept: (offer) => change(formShowing(offer)),
    fieldError: choice.ok ? null : choice.message,
    obstacle,
    plan,
    isStarting,
    start: plan && !obstacle && !isStarting ? () => start(plan) : null,
  };
}
