import { HttpStatus, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { NOT_LINKED_MESSAGE, type Session } from '@shiftreel/core';
import { LessThan, Repository } from 'typeorm';

import { Refusal } from '../../errors/refusal.ts';
import { randomToken, sha256 } from '../../secrets/secrets.ts';
import { User } from '../../users/user.entity.ts';
import { UserService } from '../../users/user.service.ts';
import { StoredSession } from './session.entity.ts';

const SESSION_MS = 30 * 24 * 60 * 60 * 1000;

@Injectable()
export class SessionService {
  private readonly userByTokenSql: string;

  constructor(
    @InjectRepository(StoredSession) private readonly sessions: Repository<StoredSession>,
    private readonly users: UserService,
    @InjectRepository(User) { metadata }: Repository<User>,
  ) {
    // Written once, because every request runs it.
    const columns = metadata.columns.map(
      ({ databaseName, propertyName }) => `users.${databaseName} AS "${propertyName}"`,
    );
    this.userByTokenSql = `
      SELECT ${columns.join(', ')} FROM users JOIN sessions ON user_id = users.id
      WHERE token_hash = $1 AND expires_at > now() AND active`;
  }

  async beginForAccount(account: string): Promise<Session> {
    const user = await this.users.findLinked(account);
    if (user) return this.begin(user);
    throw new Refusal(HttpStatus.FORBIDDEN, 'not_linked', NOT_LINKED_MESSAGE, { details: { account } });
  }

  async begin(user: User): Promise<Session> {
    const platformToken = randomToken();
    const expiresAt = new Date(Date.now() + SESSION_MS);
    await this.sessions.insert({ tokenHash: sha256(platformToken), userId: user.id, expiresAt });
    return {
      userId: user.id,
      platformToken,
      expiresAt: expiresAt.toISOString(),
      reportEnabled: user.reportEnabled,
      displayName: user.name,
    };
  }

  async findUser(token: string): Promise<User | undefined> {
    const [user] = await this.sessions.query<User[]>(this.userByTokenSql, [sha256(token)]);
    return user;
  }

  async end(token: string): Promise<void> {
    await this.sessions.delete({ tokenHash: sha256(token) });
  }

  async forgetExpired(): Promise<void> {
    await this.sessions.delete({ expiresAt: LessThan(new Date()) });
  }
}
