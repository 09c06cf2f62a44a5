import { Body, Controller, HttpCode, Post, Req, Res } from '@nestjs/common';
import { ApiBearerAuth, ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { DisconnectSignal, UserId } from '../common/request.decorators.js';
import { receiveDictation } from './receive-dictation.js';
import {
  type CaptureProposal,
  captureProposalSchema,
  type CaptureRequest,
  captureRequestSchema,
  type Dictation,
  dictationSchema,
} from './smart-capture.dto.js';
import { SmartCaptureService } from './smart-capture.service.js';

@ApiBearerAuth()
@Controller('ai')
export class SmartCaptureController {
  constructor(private readonly service: SmartCaptureService) {}

  @Post('capture')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: captureProposalSchema })
  proposeDrafts(
    @UserId() userId: string,
    @Body({ schema: captureRequestSchema }) body: CaptureRequest,
    @DisconnectSignal() signal: AbortSignal,
  ): Promise<CaptureProposal> {
    return this.service.proposeDrafts(userId, body.text, signal);
  }

  @Post('transcription')
  @HttpCode(200)
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['file'],
      properties: {
        file: { type: 'string', format: 'binary' },
        language: { type: 'string', description: 'An ISO 639-1 code. Detected if omitted' },
      },
    },
  })
  @ApiOkResponse({ standardSchema: dictationSchema })
  async transcribeDictation(
    @UserId() userId: string,
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
    @DisconnectSignal() signal: AbortSignal,
  ): Promise<Dictation> {
    return this.service.transcribeDictation(
      userId,
      await receiveDictation(request, response),
      signal,
    );
  }
}
