import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type FindOptionsWhere, Raw, Repository } from 'typeorm';

import type { Tally } from '../admin/csv/import-command.ts';
import { InputError } from '../errors/input-error.ts';
import { Project } from './project.entity.ts';

/** Without `active`, a known project stays as it is and a new one is open. */
type ProjectChange = Pick<Project, 'code' | 'name'> & Partial<Project>;

// A code keeps its first spelling, because reports and phones refer to it.
const UPSERT_PROJECTS = `
  WITH saved AS (
    INSERT INTO projects (code, name, active)
    SELECT given.code, given.name, coalesce(given.active, known.active, true)
    FROM json_to_recordset($1) AS given (code text, name text, active boolean)
    LEFT JOIN projects known ON lower(known.code) = lower(given.code)
    ON CONFLICT (lower(code)) DO UPDATE SET name = excluded.name, active = excluded.active
    WHERE (projects.name, projects.active) <> (excluded.name, excluded.active)
    RETURNING code
  )
  SELECT (count(*) - count(known.code))::int AS added, count(known.code)::int AS updated
  FROM saved LEFT JOIN projects known USING (code)`;

const byCode = (code: string): FindOptionsWhere<Project> => ({
  code: Raw((column) => `lower(${column}) = lower(:code)`, { code }),
});

@Injectable()
export class ProjectService {
  constructor(@InjectRepository(Project) private readonly projects: Repository<Project>) {}

  /** As plain rows: the app asks often, and making entities of thousands costs more than the query. */
  list(): Promise<Project[]> {
    return this.projects.query('SELECT code, name, active FROM projects ORDER BY name, code');
  }

  async add(project: ProjectChange): Promise<void> {
    if (await this.projects.existsBy(byCode(project.code))) {
      throw new InputError(`The project ${project.code} exists already.`);
    }
    await this.save([project]);
  }

  async save(changes: readonly ProjectChange[]): Promise<Tally> {
    const [tally] = await this.projects.query<[Tally]>(UPSERT_PROJECTS, [JSON.stringify(changes)]);
    return tally;
  }

  async setActive(code: string, active: boolean): Promise<void> {
    const { affected } = await this.projects.update(byCode(code), { active });
    if (!affected) throw new InputError(`No project has the code ${code}. See "projects list".`);
  }
}
