import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { Project } from '@shiftreel/core';
import { projectSchema } from '@shiftreel/core/wire';

import { ProjectService } from './project.service.ts';

@Controller('projects')
export class ProjectController {
  constructor(private readonly projects: ProjectService) {}

  @Get()
  @ApiOperation({ summary: 'All projects by name, closed ones included' })
  @ApiOkResponse({ standardSchema: projectSchema.array() })
  async list(): Promise<Project[]> {
    return (await this.projects.list()).map(({ code, name, active }) => ({ id: code, name, active }));
  }
}
