import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { type Commit, type CommitQuery, HEADERS } from '@shiftreel/core';
import { commitQuerySchema, commitSchema } from '@shiftreel/core/wire';
import type { FastifyReply } from 'fastify';

import { CurrentUser } from '../auth/current-user.decorator.ts';
import { TimeZone } from '../http/time-zone.decorator.ts';
import { User } from '../users/user.entity.ts';
import { CommitService } from './commit.service.ts';
import { staleHeader } from './stale-header.ts';

@Controller('commits')
export class CommitController {
  constructor(private readonly commits: CommitService) {}

  @Get()
  @ApiOperation({ summary: "List a day's commits, oldest first" })
  @ApiOkResponse({
    standardSchema: commitSchema.array(),
    headers: {
      [HEADERS.staleRepositories]: {
        description: 'The repositories that could not be fetched: percent-encoded names, separated by commas',
        schema: { type: 'string' },
      },
    },
  })
  async list(
    @CurrentUser() user: User,
    @Query({ schema: commitQuerySchema }) query: CommitQuery,
    @TimeZone() timeZone: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Commit[]> {
    const { commits, staleRepos } = await this.commits.ofDay(user, query, timeZone);
    if (staleRepos.length > 0) reply.header(HEADERS.staleRepositories, staleHeader(staleRepos));
    return commits;
  }
}
