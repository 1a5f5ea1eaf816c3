import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, Repository } from 'typeorm';

import type { Tally } from '../admin/csv/import-command.ts';
import { InputError } from '../errors/input-error.ts';
import { applyChanges, type UserChange, type UserDetails } from './user-changes.ts';
import { User } from './user.entity.ts';

// One statement however many people there are, which bound parameters could not carry.
const UPSERT_USERS = `
  INSERT INTO users (email, name, messenger, git_emails, report_enabled, managers)
  SELECT * FROM json_to_recordset($1)
    AS person (email text, name text, messenger text, "gitEmails" text[], "reportEnabled" boolean, managers text[])
  ON CONFLICT (email) DO UPDATE SET (name, messenger, git_emails, report_enabled, managers) =
    (excluded.name, excluded.messenger, excluded.git_emails, excluded.report_enabled, excluded.managers)`;

async function endSessions(manager: EntityManager, people: readonly UserDetails[]): Promise<void> {
  await manager.query('DELETE FROM sessions USING users WHERE users.id = user_id AND email = ANY($1)', [
    people.map(({ email }) => email),
  ]);
}

@Injectable()
export class UserService {
  constructor(@InjectRepository(User) private readonly users: Repository<User>) {}

  list(): Promise<User[]> {
    return this.users.find({ order: { email: 'ASC' } });
  }

  /** The active user whom this messenger account signs in. */
  findLinked(account: string): Promise<User | null> {
    return this.users.findOneBy({ messenger: account, active: true });
  }

  async add(change: UserChange): Promise<void> {
    if (await this.users.existsBy({ email: change.email })) {
      throw new InputError(`${change.email} exists already. Change them with "users update".`);
    }
    await this.save([change]);
  }

  async update(change: UserChange): Promise<void> {
    await this.get(change.email);
    await this.save([change]);
  }

  /** Adds and updates people, all or none. Sessions begun through an account end when it is unlinked. */
  save(changes: readonly UserChange[]): Promise<Tally> {
    return this.users.manager.transaction(async (manager) => {
      await manager.query('LOCK users IN SHARE ROW EXCLUSIVE MODE');
      const stored = await manager.find(User);
      const existing = new Map(
        stored.map(({ id, active, createdAt, ...details }) => [details.email, details]),
      );
      const people = applyChanges(existing, changes);
      await manager.query(UPSERT_USERS, [JSON.stringify(people)]);

      const updated = people.filter(({ email }) => existing.has(email));
      const relinked = updated.filter(({ email, messenger }) => existing.get(email)?.messenger !== messenger);
      await endSessions(manager, relinked);
      return { added: people.length - updated.length, updated: updated.length };
    });
  }

  async setActive(email: string, active: boolean): Promise<void> {
    const user = await this.get(email);
    await this.users.manager.transaction(async (manager) => {
      await manager.update(User, user.id, { active });
      if (!active) await endSessions(manager, [user]);
    });
  }

  async signOut(email: string): Promise<void> {
    await endSessions(this.users.manager, [await this.get(email)]);
  }

  private async get(email: string): Promise<User> {
    const user = await this.users.findOneBy({ email });
    if (!user) throw new InputError(`Nobody has the address ${email}. See "users list".`);
    return user;
  }
}
