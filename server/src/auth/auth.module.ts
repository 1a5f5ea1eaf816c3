import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';

import { User } from '../users/user.entity.ts';
import { AuthGuard } from './auth.guard.ts';
import { StoredSession } from './sessions/session.entity.ts';
import { SessionService } from './sessions/session.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([StoredSession, User])],
  providers: [SessionService, { provide: APP_GUARD, useClass: AuthGuard }],
})
export class AuthModule {}
