import type { Day } from '@shiftreel/core';
import { Column, Entity, ForeignKey, Index, JoinColumn, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';

import { Upload } from '../uploads/upload.entity.ts';
import { User } from '../users/user.entity.ts';

/** What one Send stored: a video, a report or both. Each manager gets one mail for it. */
@Entity('submissions')
@Index(['userId', 'day'])
@Index(['userId'], { where: 'NOT forwarded' })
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

  @Column('uuid', { nullable: true, unique: true })
  @ForeignKey(() => Upload)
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
