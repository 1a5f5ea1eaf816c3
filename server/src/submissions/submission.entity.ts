import type { Day } from '@shiftreel/core';
import { Column, Entity, JoinColumn, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';

import { User } from '../users/user.entity.ts';

/** What one Send stored: a video, a report or both. Each manager gets one mail for it. */
@Entity('submissions')
export class Submission {
  @PrimaryGeneratedColumn('identity', { generatedIdentity: 'ALWAYS' })
  id!: number;

  @Column('uuid')
  userId!: string;

  @ManyToOne(() => User)
  @JoinColumn({ name: 'user_id' })
  user!: User;

  @Column('date')
  day!: Day;

  @Column('uuid', { nullable: true })
  videoId!: string | null;

  @Column('timestamptz')
  submittedAt!: Date;

  /** The sender's zone, which decides whether it was late. */
  @Column('text')
  timeZone!: string;

  /** False until it has been addressed to a manager. */
  @Column('boolean', { default: false })
  forwarded!: boolean;
}
