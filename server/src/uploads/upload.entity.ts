import { Column, Entity, PrimaryColumn } from 'typeorm';

/** open → finished → sent, or open → rejected. All but a sent upload are discarded in the end. */
type UploadState = 'open' | 'rejected' | 'finished' | 'sent' | 'discarded';

export interface VideoDetails {
  contentType: string;
  durationSec: number;
  /** As watched, after rotation. */
  width: number;
  height: number;
  /** Such as `avc`, `hevc` or `vp9`. Null for a codec that no browser plays. */
  codec: string | null;
}

/** An upload session and, once it is finished, the video file. */
@Entity('uploads')
export class Upload {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  ownerId!: string;

  @Column('text')
  state!: UploadState;

  @Column('text')
  storeKey!: string;

  @Column('integer')
  sizeBytes!: number;

  /** Every byte below this offset is durable. */
  @Column('integer')
  storedBytes!: number;

  /** Raised by each request that takes the session over. Only the current epoch may move `storedBytes`. */
  @Column('integer')
  epoch!: number;

  @Column('text')
  writer!: 'none' | 'writing' | 'askedToStop';

  /** Set once the bytes have proved to be a whole video. */
  @Column('jsonb', { nullable: true })
  video!: VideoDetails | null;

  @Column('timestamptz')
  stateChangedAt!: Date;

  @Column('timestamptz')
  lastUsedAt!: Date;

  /** When the retention period took a sent video's bytes. Its row stays as history. */
  @Column('timestamptz', { nullable: true })
  removedAt!: Date | null;
}

/** The columns to update for a change of state. */
export function enter(state: UploadState): { state: UploadState; stateChangedAt: () => string } {
  return { state, stateChangedAt: () => 'now()' };
}
