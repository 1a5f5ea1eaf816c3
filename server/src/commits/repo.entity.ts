import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';

/** A git repository whose commits go into reports. */
@Entity('repos')
@Index('repos_lower_idx', { synchronize: false })
export class Repo {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  name!: string;

  /** It may hold credentials: print it only through `showAddress`. */
  @Column('text')
  address!: string;

  /** Every commit that these hashes reach is in the index. That holds for all servers, whatever their mirrors have. */
  @Column('text', { array: true, default: [] })
  indexedTips!: string[];

  /** When the index was last known to be complete. */
  @Column('timestamptz', { nullable: true })
  fetchedAt!: Date | null;

  /** Why the last fetch failed, without credentials. */
  @Column('text', { nullable: true })
  failure!: string | null;
}
