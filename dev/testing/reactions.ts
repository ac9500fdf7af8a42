import { randomUUID } from 'node:crypto';
import { feedApi, type Cheers, type RunComment } from '@lamppost/core';
import type { Client } from '../server/client';

export function cheerOn(runner: Client, { id }: { id: string }): Promise<Cheers> {
  return runner.call(feedApi.cheer, { params: { id } });
}

export function commentOn(
  runner: Client,
  run: { id: string },
  text: string,
  id: string = randomUUID(),
): Promise<RunComment> {
  return runner.call(feedApi.comment, { params: { id: run.id }, body: { id, text } });
}
