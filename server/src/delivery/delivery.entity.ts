import { Column, Entity, Index, JoinColumn, ManyToOne, PrimaryGeneratedColumn, Unique } from 'typeorm';

import { Submission } from '../submissions/submission.entity.ts';

/** One submission, addressed to one manager. */
@Entity('deliveries')
@Unique(['submissionId', 'recipient'])
@Index(['dueAt'], { where: 'due_at IS NOT NULL' })
export class Delivery {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('integer')
  submissionId!: number;

  @ManyToOne(() => Submission)
  @JoinColumn({ name: 'submission_id' })
  submission!: Submission;

  @Column('text')
  recipient!: string;

  /** When the next attempt may begin. Null while no mail is owed. */
  @Column('timestamptz', { nullable: true, default: () => 'now()' })
  dueAt!: Date | null;

  /** Failed attempts at the mail that is owed. */
  @Column('integer', { default: 0 })
  failures!: number;

  @Column('text', { nullable: true })
  lastError!: string | null;

  /** When the last mail went. The first tells of the submission; any later one carries a fresh link. */
  @Column('timestamptz', { nullable: true })
  mailedAt!: Date | null;

  get isToCurrentManager(): boolean {
    return this.submission.user.managers.includes(this.recipient);
  }
}
