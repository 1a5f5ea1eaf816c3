import type { Day } from '@shiftreel/core';
import {
  Column,
  Entity,
  ForeignKey,
  Index,
  JoinColumn,
  OneToMany,
  OneToOne,
  PrimaryGeneratedColumn,
  Unique,
} from 'typeorm';

import { User } from '../users/user.entity.ts';
import { StoredLine } from './report-line.entity.ts';
import { Submission } from './submission.entity.ts';

/** One revision of a day's report. Its content never changes: a correction is the next revision. */
@Entity('reports')
@Unique(['userId', 'clientId'])
@Index('reports_in_force', ['day', 'userId'], { unique: true, where: 'superseded_at IS NULL' })
export class Report {
  @PrimaryGeneratedColumn('identity', { generatedIdentity: 'ALWAYS' })
  id!: number;

  @Column('integer')
  submissionId!: number;

  @OneToOne(() => Submission)
  @JoinColumn({ name: 'submission_id' })
  submission!: Submission;

  /** This and `day` repeat the submission's, so that an index can allow one report in force per day. */
  @Column('uuid')
  @ForeignKey(() => User)
  userId!: string;

  @Column('date')
  day!: Day;

  /** The id that the app gave it, unique for its user. */
  @Column('text')
  clientId!: string;

  /** Tells a repeated request from another report under the same id. */
  @Column('text')
  contentHash!: string;

  @Column('integer')
  revision!: number;

  /** Null while it is the report in force. */
  @Column('timestamptz', { nullable: true })
  supersededAt!: Date | null;

  @Column('real')
  totalHours!: number;

  @Column('integer')
  sizeBytes!: number;

  @OneToMany(() => StoredLine, (line) => line.report)
  lines!: StoredLine[];
}
