import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { Session } from '@shiftreel/core';
import { LessThan, Repository } from 'typeorm';

import { randomToken, sha256 } from '../../secrets/secrets.ts';
import { User } from '../../users/user.entity.ts';
import { StoredSession } from './session.entity.ts';

const SESSION_MS = 30 * 24 * 60 * 60 * 1000;

@Injectable()
export class SessionService {
  constructor(
    @InjectRepository(StoredSession) private readonly sessions: Repository<StoredSession>,
    @InjectRepository(User) private readonly users: Repository<User>,
  ) {}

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

  findUser(token: string): Promise<User | null> {
    return this.users
      .createQueryBuilder('user')
      .innerJoin(StoredSession, 'session', 'session.userId = user.id')
      .where('session.tokenHash = :hash AND session.expiresAt > now() AND user.active', {
        hash: sha256(token),
      })
      .getOne();
  }

  async end(token: string): Promise<void> {
    await this.sessions.delete({ tokenHash: sha256(token) });
  }

  async forgetExpired(): Promise<void> {
    await this.sessions.delete({ expiresAt: LessThan(new Date()) });
  }
}
