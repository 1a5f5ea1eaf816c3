import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';

import { User } from '../users/user.entity.ts';

/** open → finished → sent, or open → rejected. All but a sent upload are discarded in the end. */
type UploadState = 'open' | 'rejected' | 'finished' | 'sent' | 'discarded';

export interface VideoDetails {
  contentType: string;
  durationSec: number;
  /** As watched, after rotation. */
  width: number;
  height: number;
}

/** An upload session and, once it is finished, the video file. */
@Entity('uploads')
@Index(['ownerId'], { where: "state = 'open'" })
@Index(['state', 'stateChangedAt'])
@Check('uploads_check', 'stored_bytes BETWEEN 0 AND size_bytes')
export class Upload {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => User)
  ownerId!: string;

  @Column('text', { default: 'open' })
  state!: UploadState;

  @Column('text')
  storeKey!: string;

  @Column('integer')
  sizeBytes!: number;

  /** Every byte below this offset is durable. */
  @Column('integer', { default: 0 })
  storedBytes!: number;

  /** Raised by each request that takes the session over. Only the current epoch may move `storedBytes`. */
  @Column('integer', { default: 0 })
  epoch!: number;

  @Column('text', { default: 'none' })
  writer!: 'none' | 'writing' | 'askedToStop';

  /** Set once the bytes have proved to be a whole video. */
  @Column('jsonb', { nullable: true })
  video!: VideoDetails | null;

  @Column('timestamptz', { default: () => 'now()' })
  stateChangedAt!: Date;

  @Column('timestamptz', { default: () => 'now()' })
  lastUsedAt!: Date;

  /** When the retention period took a sent video's bytes. Its row stays as history. */
  @Column('timestamptz', { nullable: true })
  removedAt!: Date | null;
}

/** The columns to update for a change of state. */
export function enter(state: UploadState): { state: UploadState; stateChangedAt: () => string } {
  return { state, stateChangedAt: () => 'now()' };
}
