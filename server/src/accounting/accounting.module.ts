import { Module } from '@nestjs/common';

import { ExportService } from './export/export.service.ts';
import { MissingService } from './missing/missing.service.ts';

@Module({ providers: [ExportService, MissingService] })
export class AccountingModule {}
