import assert from 'node:assert';

import { Module, type OnModuleInit } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DataSource, type DataSourceOptions } from 'typeorm';

import { describeError } from '../errors/describe-error.ts';
import { Log } from '../logging/log.ts';
import { Settings } from '../settings/settings.ts';
import { migrate } from './migrate.ts';
import { MIGRATIONS } from './migrations/index.ts';
import { SnakeCaseNaming } from './snake-case-naming.ts';

async function connect(options?: DataSourceOptions): Promise<DataSource> {
  assert(options);
  try {
    return await new DataSource(options).initialize();
  } catch (cause) {
    throw new Error(`The database at DATABASE_URL cannot be used: ${describeError(cause)}`, { cause });
  }
}

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [Settings, Log],
      useFactory: (settings: Settings, log: Log) => ({
        type: 'postgres',
        url: settings.databaseUrl,
        applicationName: 'shiftreel',
        autoLoadEntities: true,
        namingStrategy: new SnakeCaseNaming(),
        migrations: MIGRATIONS,
        installExtensions: false,
        connectTimeoutMS: 10_000,
        extra: { keepAlive: true, keepAliveInitialDelayMillis: 10_000 },
        toRetry: () => false,
        poolErrorHandler: (err: unknown) => log.warn({ err }, 'Lost a database connection'),
      }),
      dataSourceFactory: connect,
    }),
  ],
})
export class DatabaseModule implements OnModuleInit {
  constructor(
    private readonly database: DataSource,
    private readonly settings: Settings,
    private readonly log: Log,
  ) {}

  onModuleInit(): Promise<void> {
    return migrate(this.database, this.settings.databaseUrl, this.log);
  }
}
