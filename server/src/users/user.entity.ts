import { Column, CreateDateColumn, Entity, PrimaryGeneratedColumn, Unique } from 'typeorm';

/** An employee. Every e-mail address here is in lower case. */
@Entity('users')
@Unique(['messenger'], { deferrable: 'INITIALLY DEFERRED' })
export class User {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text', { unique: true })
  email!: string;

  @Column('text')
  name!: string;

  /** The account that signs this person in: a phone number, an e-mail address or `provider:id`. */
  @Column('text', { nullable: true })
  messenger!: string | null;

  /** The addresses that their commits carry, `email` among them. */
  @Column('text', { array: true })
  gitEmails!: string[];

  @Column('boolean')
  reportEnabled!: boolean;

  /** The addresses that their submissions go to. A manager need not be a user. */
  @Column('text', { array: true })
  managers!: string[];

  @Column('boolean', { default: true })
  active!: boolean;

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt!: Date;
}
