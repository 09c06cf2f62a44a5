import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
  Req,
  Res,
} from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiBody,
  ApiConsumes,
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiPartialContentResponse,
} from '@nestjs/swagger';
import type { Request, Response } from 'express';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/pagination.js';
import { IdParam, Public, UserId } from '../common/request.decorators.js';
import { Database } from '../database/database.js';
import { buildDeleteWrite, buildWrite } from '../records/record-write.js';
import { MediaDownloadService } from './media-download.service.js';
import { MediaUploadService } from './media-upload.service.js';
import {
  type DownloadQuery,
  downloadQuerySchema,
  type Media,
  type MediaPatch,
  mediaPatchSchema,
  mediaSchema,
  type SignedMedia,
  signedMediaSchema,
  type UploadQuery,
  uploadQuerySchema,
} from './media.dto.js';
import { MediaService } from './media.service.js';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

@Controller('media')
export class MediaController {
  constructor(
    private readonly database: Database,
    private readonly service: MediaService,
    private readonly uploadService: MediaUploadService,
    private readonly downloadService: MediaDownloadService,
  ) {}

  @Get()
  @ApiBearerAuth()
  @ApiOkResponse({ standardSchema: createPageSchema(mediaSchema) })
  listMedia(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Media>> {
    return this.service.listMedia(userId, query);
  }

  @Post()
  @ApiBearerAuth()
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: { type: 'object', required: ['file'], properties: { file: BINARY_SCHEMA } } })
  @ApiCreatedResponse({ standardSchema: signedMediaSchema })
  uploadMedia(
    @UserId() userId: string,
    @Query({ schema: uploadQuerySchema }) query: UploadQuery,
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ): Promise<SignedMedia> {
    return this.uploadService.uploadMedia(userId, request, response, query.id);
  }

  @Get(':id')
  @Public()
  @ApiOkResponse({ content: { '*/*': { schema: BINARY_SCHEMA } } })
  @ApiPartialContentResponse({ content: { '*/*': { schema: BINARY_SCHEMA } } })
  downloadMedia(
    @IdParam() id: string,
    @Query({ schema: downloadQuerySchema }) query: DownloadQuery,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    return this.downloadService.sendFile(id, query, request, response);
  }

  @Get(':id/url')
  @ApiBearerAuth()
  @ApiOkResponse({ standardSchema: signedMediaSchema })
  getSignedMedia(@UserId() userId: string, @IdParam() id: string): Promise<SignedMedia> {
    return this.downloadService.getSignedMedia(userId, id);
  }

  @Patch(':id')
  @ApiBearerAuth()
  @ApiOkResponse({ standardSchema: mediaSchema })
  upsertMedia(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: mediaPatchSchema }) patch: MediaPatch,
  ): Promise<Media> {
    return this.database.runTransaction(transaction =>
      this.service.upsertMedia(transaction, userId, buildWrite(id, patch)),
    );
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiBearerAuth()
  @ApiNoContentResponse()
  async deleteMedia(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    await this.database.runTransaction(transaction =>
      this.service.upsertMedia(transaction, userId, buildDeleteWrite(id)),
    );
  }
}
