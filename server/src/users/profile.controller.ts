import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { dayIn, type Profile } from '@shiftreel/core';
import { profileSchema } from '@shiftreel/core/wire';

import { CurrentUser } from '../auth/current-user.decorator.ts';
import { TimeZone } from '../http/time-zone.decorator.ts';
import { Settings } from '../settings/settings.ts';
import type { User } from './user.entity.ts';

@Controller('me')
export class ProfileController {
  constructor(private readonly settings: Settings) {}

  @Get()
  @ApiOperation({ summary: 'The signed-in person' })
  @ApiOkResponse({ standardSchema: profileSchema })
  read(@CurrentUser() user: User, @TimeZone() timeZone: string): Profile {
    return {
      userId: user.id,
      displayName: user.name,
      reportEnabled: user.reportEnabled,
      gitEmails: user.gitEmails,
      joinedOn: dayIn(timeZone, user.createdAt),
      workingDays: this.settings.workingDays,
      hasManager: user.managers.length > 0,
    };
  }
}
