import type { ReportLine } from '@shiftreel/core';
import { Column, Entity, JoinColumn, ManyToOne, PrimaryColumn, type Relation } from 'typeorm';

import { Project } from '../projects/project.entity.ts';
import { Report } from './report.entity.ts';

@Entity('report_lines')
export class StoredLine {
  @PrimaryColumn('integer')
  reportId!: number;

  @ManyToOne(() => Report, (report) => report.lines)
  @JoinColumn({ name: 'report_id' })
  report!: Relation<Report>;

  @PrimaryColumn('integer')
  position!: number;

  @Column('text')
  clientId!: string;

  @Column('text')
  source!: ReportLine['source'];

  @Column('text', { array: true })
  commitShas!: string[];

  @Column('text')
  projectCode!: string;

  @ManyToOne(() => Project)
  @JoinColumn({ name: 'project_code' })
  project!: Project;

  /** Quarters are exact in floating point. */
  @Column('real')
  hours!: number;

  @Column('text')
  description!: string;
}
