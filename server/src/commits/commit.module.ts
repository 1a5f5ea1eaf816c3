import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { CommitController } from './commit.controller.ts';
import { CommitService } from './commit.service.ts';
import { CommitIndex } from './commit-index.ts';
import { Repo } from './repo.entity.ts';
import { RepoService } from './repo.service.ts';
import { RepoIndexer } from './repo-indexer.ts';
import { RepoSyncService } from './repo-sync.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([Repo])],
  controllers: [CommitController],
  providers: [CommitService, CommitIndex, RepoService, RepoSyncService, RepoIndexer],
})
export class CommitModule {}
