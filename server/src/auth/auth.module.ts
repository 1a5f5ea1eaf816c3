import { Module, type OnModuleInit } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';

import { Queue } from '../queue/queue.ts';
import { User } from '../users/user.entity.ts';
import { UserModule } from '../users/user.module.ts';
import { AuthGuard } from './auth.guard.ts';
import { CodeSender } from './codes/code-sender.ts';
import { CodeController } from './codes/code.controller.ts';
import { SignInCode } from './codes/code.entity.ts';
import { CodeService } from './codes/code.service.ts';
import { RateLimiter } from './limits/rate-limiter.ts';
import { MessengerController } from './messenger/messenger.controller.ts';
import { PendingConfirmations } from './messenger/pending-confirmations.ts';
import { SignInPages } from './pages/sign-in-pages.ts';
import { SessionController } from './sessions/session.controller.ts';
import { StoredSession } from './sessions/session.entity.ts';
import { SessionService } from './sessions/session.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([SignInCode, StoredSession, User]), UserModule],
  controllers: [CodeController, MessengerController, SessionController],
  providers: [
    { provide: APP_GUARD, useClass: AuthGuard },
    CodeSender,
    CodeService,
    PendingConfirmations,
    RateLimiter,
    SessionService,
    SignInPages,
  ],
})
export class AuthModule implements OnModuleInit {
  constructor(
    private readonly queue: Queue,
    private readonly codes: CodeService,
    private readonly sessions: SessionService,
    private readonly limiter: RateLimiter,
  ) {}

  onModuleInit(): void {
    this.queue.schedule('forget-expired-sign-ins', '43 * * * *', () =>
      Promise.all([this.codes, this.sessions, this.limiter].map((store) => store.forgetExpired())),
    );
  }
}
