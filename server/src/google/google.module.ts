// SCAFFOLD
import { Module } from '@nestjs/common';
import { GoogleConnectionsRepository } from './google-connections.repository.js';
@Module({ providers: [GoogleConnectionsRepository], exports: [GoogleConnectionsRepository] })
export class GoogleModule {}
