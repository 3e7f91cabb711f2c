import type {
  ChatMessage,
  ChatThread,
  Credentials,
  Day,
  DayPlan,
  Instant,
  LoginReply,
  OpenTakeovers,
  ServiceCatalogItem,
  Snapshot,
  Takeover,
  TakeoverRequest,
  Task,
  Tokens,
} from '@social-care-shift/core';

/** Every call rejects with a `GatewayError`. */
export interface Gateway {
  login(credentials: Credentials): Promise<LoginReply>;
  connect(session: TokenKeeper): GatewayApi;
}

export interface TokenKeeper {
  tokens: Tokens;
  onRenewed(tokens: Tokens): Promise<void>;
  /** The gateway refused the refresh token. */
  onExpired(): void;
}

/** The gateway as one signed-in employee sees it. */
export interface GatewayApi {
  checkHealth(): Promise<void>;
  getTime(): Promise<Instant>;
  getDay(date: Day): Promise<DayPlan>;
  getCatalogue(): Promise<ServiceCatalogItem[]>;
  getTasks(): Promise<Task[]>;
  /** Resolves only on the gateway's acknowledgement of this very item. */
  send(snapshot: Snapshot, signal: AbortSignal): Promise<void>;
  getOpenTakeovers(): Promise<OpenTakeovers>;
  takeOver(request: TakeoverRequest): Promise<Takeover>;
  getThreads(): Promise<ChatThread[]>;
  getMessages(threadId: string, before?: string): Promise<ChatMessage[]>;
  /** Carries the current access token. */
  chatUrl(): string;
  /** Callers at the same time share one refresh. */
  renewTokens(): Promise<void>;
  logout(): Promise<void>;
}
