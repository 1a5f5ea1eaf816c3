import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

@Entity('projects')
@Index('projects_lower_idx', { synchronize: false })
export class Project {
  /** The accounting code, which the API gives as the project's id. */
  @PrimaryColumn('text')
  code!: string;

  @Column('text')
  name!: string;

  @Column('boolean', { default: true })
  active!: boolean;
}
