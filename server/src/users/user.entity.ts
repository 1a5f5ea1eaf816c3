import { Column, CreateDateColumn, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** An employee. Every e-mail address here is in lower case. */
@Entity('users')
export class User {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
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
