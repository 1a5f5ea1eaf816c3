import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { User } from '../../users/user.entity.ts';

@Entity('sessions')
export class StoredSession {
  @PrimaryColumn('text')
  tokenHash!: string;

  @Column('uuid')
  @ForeignKey(() => User)
  @Index()
  userId!: string;

  @Column('timestamptz')
  expiresAt!: Date;
}
