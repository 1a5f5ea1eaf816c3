import { Controller, Get, HttpStatus } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { DataSource } from 'typeorm';

import { Public } from '../auth/public.decorator.ts';
import { Refusal } from '../errors/refusal.ts';
import { Log } from '../logging/log.ts';

@Public()
@Controller('health')
export class HealthController {
  constructor(
    private readonly database: DataSource,
    private readonly log: Log,
  ) {}

  @Get()
  @ApiOperation({ summary: 'Whether the server is ready' })
  async check(): Promise<{ status: 'ok' }> {
    try {
      await this.database.query('SELECT 1');
      return { status: 'ok' };
    } catch (err) {
      this.log.warn({ err }, 'The database does not answer');
      throw new Refusal(HttpStatus.SERVICE_UNAVAILABLE, 'not_ready', 'The server cannot reach its database');
    }
  }
}
