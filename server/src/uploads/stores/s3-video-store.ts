import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';

import { S3, S3ServiceException } from '@aws-sdk/client-s3';
import { HttpStatus } from '@nestjs/common';
import { CHUNK_BYTES, type Span } from '@shiftreel/core';

import type { S3Settings } from '../../settings/settings.ts';
import { PartWriter } from './part-writer.ts';
import { StoreFullError, VideoMissingError, VideoStore, type VideoWriter } from './video-store.ts';

/** One multipart object per video. A key is the object's name and its multipart id, with a space between. */
export class S3VideoStore extends VideoStore {
  readonly partBytes = CHUNK_BYTES;
  private readonly s3: S3;
  private readonly bucket: string;

  constructor({ bucket, endpoint, region, accessKeyId, secretAccessKey }: S3Settings) {
    super();
    this.bucket = bucket;
    // Each viewer holds a connection for as long as they watch, so the default of 50 would stall uploads.
    const agent = { keepAlive: true, maxSockets: Infinity };
    this.s3 = new S3({
      endpoint,
      region,
      credentials: { accessKeyId, secretAccessKey },
      // Stores other than Amazon's often have neither a host name per bucket nor its newer checksums.
      forcePathStyle: endpoint !== undefined,
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: {
        connectionTimeout: 10_000,
        socketTimeout: 60_000,
        httpAgent: agent,
        httpsAgent: agent,
      },
    });
  }

  async create(): Promise<string> {
    const name = `videos/${randomUUID()}`;
    const { UploadId } = await this.s3
      .createMultipartUpload({ Bucket: this.bucket, Key: name })
      .catch(rethrowAsStoreError);
    return [name, UploadId].join(' ');
  }

  openWriter(key: string, offset: number, sizeBytes: number): Promise<VideoWriter> {
    const writer = new PartWriter({ start: offset, end: sizeBytes }, this.partBytes, (PartNumber, Body) =>
      this.s3.uploadPart({ ...this.locate(key), PartNumber, Body }).catch(rethrowAsStoreError),
    );
    return Promise.resolve(writer);
  }

  async finish(key: string): Promise<void> {
    const upload = this.locate(key);
    try {
      // One page lists 1,000 parts, far more than the largest video has.
      const listed = await this.s3.listParts(upload);
      const Parts = listed.Parts?.map(({ PartNumber, ETag }) => ({ PartNumber, ETag }));
      await this.s3.completeMultipartUpload({ ...upload, MultipartUpload: { Parts } });
    } catch (error) {
      rethrowUnlessEnded(error);
    }
  }

  async read(key: string, { start, end }: Span): Promise<Readable> {
    const { Bucket, Key } = this.locate(key);
    const { Body } = await this.s3
      .getObject({ Bucket, Key, Range: `bytes=${start}-${end - 1}` })
      .catch(rethrowAsStoreError);
    return Body as Readable;
  }

  async remove(key: string): Promise<void> {
    const { Bucket, Key, UploadId } = this.locate(key);
    await this.s3.abortMultipartUpload({ Bucket, Key, UploadId }).catch(rethrowUnlessEnded);
    await this.s3.deleteObject({ Bucket, Key });
  }

  private locate(key: string): Record<'Bucket' | 'Key' | 'UploadId', string | undefined> {
    const [Key, UploadId] = key.split(' ');
    return { Bucket: this.bucket, Key, UploadId };
  }
}

/** S3 forgets a multipart upload once it is completed or aborted, so a repeated call finds none. */
function rethrowUnlessEnded(error: unknown): void {
  if (!(error instanceof S3ServiceException && error.name === 'NoSuchUpload')) rethrowAsStoreError(error);
}

function rethrowAsStoreError(cause: unknown): never {
  if (cause instanceof S3ServiceException) {
    if (cause.$metadata.httpStatusCode === HttpStatus.INSUFFICIENT_STORAGE)
      throw new StoreFullError({ cause });
    if (cause.name === 'NoSuchUpload' || cause.name === 'NoSuchKey') throw new VideoMissingError({ cause });
  }
  throw cause;
}
