import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { Project } from './project.entity.ts';

@Module({ imports: [TypeOrmModule.forFeature([Project])] })
export class ProjectModule {}
