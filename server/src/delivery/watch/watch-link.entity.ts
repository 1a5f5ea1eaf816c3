import { Column, Entity, Index, JoinColumn, ManyToOne, PrimaryColumn } from 'typeorm';

import { Delivery } from '../delivery.entity.ts';

/** An expired link stays, so that it can still ask for a fresh one. */
@Entity('watch_links')
export class WatchLink {
  @PrimaryColumn('text')
  tokenHash!: string;

  @Column('uuid')
  @Index()
  deliveryId!: string;

  @ManyToOne(() => Delivery, { onDelete: 'CASCADE' })
  @JoinColumn({ name: 'delivery_id' })
  delivery!: Delivery;

  @Column('timestamptz')
  expiresAt!: Date;

  get hasExpired(): boolean {
    return this.expiresAt <= new Date();
  }
}
