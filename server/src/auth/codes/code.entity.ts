import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Whoever holds the code has proven that the account is theirs. It need not be linked to a user. */
@Entity('sign_in_codes')
export class SignInCode {
  @PrimaryColumn('text')
  codeHash!: string;

  @Column('text')
  account!: string;

  /** The PKCE challenge of the app that asked for the code. */
  @Column('text', { nullable: true })
  challenge!: string | null;

  @Column('timestamptz')
  expiresAt!: Date;
}
