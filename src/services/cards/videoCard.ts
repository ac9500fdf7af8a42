import { ApiError, CARD_FORMATS, cardsApi, mediaApi, type RunCard } from '@lamppost/core';
import type { Api, CallOptions } from '../api';

const POLL_MS = 500;

export interface VideoProgress {
  step: 'sending' | 'rendering' | 'fetching';
  fraction: number;
}

interface VideoOrder {
  id: string;
  runId: string;
  videoUri: string;
  overlayUri: string;
  /** Aborting also stops the server's work. */
  signal: AbortSignal;
  onProgress: (progress: VideoProgress) => void;
}

/** Returns the URI of a copy on the phone, since the share sheet takes no address. */
export function downloadCard(
  api: Api,
  { id, kind }: Pick<RunCard, 'id' | 'kind'>,
  options: CallOptions = {},
): Promise<string> {
  const name = `run-card-${id.slice(0, 8)}.${CARD_FORMATS[kind].extension}`;
  return api.download(cardsApi.file, name, { params: { id }, ...options });
}

async function sendAndFetch(api: Api, order: VideoOrder): Promise<string> {
  const { id, runId, signal, onProgress } = order;
  const during = (step: VideoProgress['step']): CallOptions => ({
    signal,
    onProgress: (fraction) => onProgress({ step, fraction }),
  });

  const query = { kind: 'overlay', id, runId } as const;
  await api.upload(mediaApi.upload, order.overlayUri, { query, signal });
  let card = await api.upload(cardsApi.renderVideo, order.videoUri, {
    query: { id },
    ...during('sending'),
  });
  while (card.state === 'rendering') {
    onProgress({ step: 'rendering', fraction: card.progress });
    await new Promise<void>((resolve) => setTimeout(resolve, POLL_MS));
    card = await api.call(cardsApi.detail, { params: { id }, signal });
  }
  if (card.state !== 'ready') {
    throw new ApiError('unsupported', 'This video couldn’t be made into a card. Try another one.');
  }
  return downloadCard(api, card, during('fetching'));
}

/** Has the server lay the overlay over the video, and returns the URI of the MP4. */
export async function makeVideoCard(api: Api, order: VideoOrder): Promise<string> {
  try {
    return await sendAndFetch(api, order);
  } catch (error) {
    // After a mere loss of the connection, the card is finished and stored all the same.
    if (order.signal.aborted) await api.call(cardsApi.remove, { params: { id: order.id } });
    throw error;
  }
}
