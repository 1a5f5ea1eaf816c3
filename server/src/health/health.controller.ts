import { Controller, Get, Header } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { Public } from '../auth/public.decorator.ts';

@Public()
@Controller('health')
export class HealthController {
  constructor(private readonly database: DataSource) {}

  @Get()
  @Header('cache-control', 'no-store')
  async check(): Promise<{ status: 'ok' }> {
    await this.database.query('SELECT 1');
    return { status: 'ok' };
  }
}
