import { Body, Controller, Get, HttpCode, HttpStatus, Param, Post, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  type Day,
  type DayRange,
  type ReportInForce,
  type SendRequest,
  type SendResult,
  type SubmittedDay,
  type SubmittedItem,
} from '@shiftreel/core';
import {
  dayRangeSchema,
  daySchema,
  reportInForceSchema,
  sendRequestSchema,
  sendResultSchema,
  submittedDaySchema,
  submittedItemSchema,
} from '@shiftreel/core/wire';

import { CurrentUser } from '../auth/current-user.decorator.ts';
import { Refusal } from '../errors/refusal.ts';
import { TimeZone } from '../http/time-zone.decorator.ts';
import type { User } from '../users/user.entity.ts';
import { HistoryService } from './history.service.ts';
import { SendService } from './sending/send.service.ts';

@Controller('days')
export class SubmissionController {
  constructor(
    private readonly history: HistoryService,
    private readonly sender: SendService,
  ) {}

  @Get()
  @ApiOperation({ summary: 'List the days that have submissions' })
  @ApiOkResponse({ standardSchema: submittedDaySchema.array() })
  days(
    @CurrentUser() user: User,
    @Query({ schema: dayRangeSchema }) range: DayRange,
  ): Promise<SubmittedDay[]> {
    return this.history.submittedDays(user.id, range);
  }

  @Get(':date/submitted')
  @ApiOperation({ summary: 'List what has been sent for a day' })
  @ApiOkResponse({ standardSchema: submittedItemSchema.array() })
  async submitted(
    @CurrentUser() user: User,
    @Param('date', { schema: daySchema }) date: Day,
  ): Promise<SubmittedItem[]> {
    const [day] = await this.history.submittedDays(user.id, { from: date, to: date });
    return day?.items ?? [];
  }

  @Get(':date/report')
  @ApiOperation({ summary: "Read a day's report in force" })
  @ApiOkResponse({ standardSchema: reportInForceSchema })
  async report(
    @CurrentUser() user: User,
    @Param('date', { schema: daySchema }) date: Day,
  ): Promise<ReportInForce> {
    const report = await this.history.reportInForce(user.id, date);
    if (!report) throw new Refusal(HttpStatus.NOT_FOUND, 'no_report', 'No report has been sent for this day');
    return report;
  }

  @Post(':date/send')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: "Send a day's video, report or both to management" })
  @ApiOkResponse({ standardSchema: sendResultSchema })
  send(
    @CurrentUser() user: User,
    @TimeZone() timeZone: string,
    @Param('date', { schema: daySchema }) date: Day,
    @Body({ schema: sendRequestSchema }) request: SendRequest,
  ): Promise<SendResult> {
    return this.sender.send(user.id, date, timeZone, request);
  }
}
