import { type DynamicModule, Module } from '@nestjs/common';

import { AccountingModule } from './accounting/accounting.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { CommitModule } from './commits/commit.module.ts';
import { DatabaseModule } from './database/database.module.ts';
import { DeliveryModule } from './delivery/delivery.module.ts';
import { HealthController } from './health/health.controller.ts';
import { ProjectModule } from './projects/project.module.ts';
import { QueueModule } from './queue/queue.module.ts';
import type { ServerServices } from './services/server-services.ts';
import { ServicesModule } from './services/services.module.ts';
import { SubmissionModule } from './submissions/submission.module.ts';
import { UploadModule } from './uploads/upload.module.ts';
import { UserModule } from './users/user.module.ts';

@Module({
  imports: [
    DatabaseModule,
    QueueModule,
    AuthModule,
    UserModule,
    ProjectModule,
    CommitModule,
    UploadModule,
    SubmissionModule,
    DeliveryModule,
    AccountingModule,
  ],
  controllers: [HealthController],
})
export class AppModule {
  static forRoot(services: ServerServices): DynamicModule {
    return { module: AppModule, imports: [ServicesModule.forRoot(services)] };
  }
}
