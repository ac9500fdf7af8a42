/** Names no runner: clients refetch, and the server decides what each of them may see. */
export interface StationEvent {
  stationId: string;
  weekKey: string;
}

export interface PushMessage {
  text: string;
  /** The screen that a tap opens. */
  path: string;
}

export interface ServerEvents {
  'leaderboard:update': (event: StationEvent) => void;
  'runner:active': (event: StationEvent) => void;
  push: (message: PushMessage) => void;
}

export interface ClientEvents {
  'station:join': (stationId: string) => void;
  'station:leave': (stationId: string) => void;
}
