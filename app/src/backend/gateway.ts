import type {
  ChatMessage,
  ChatThread,
  Credentials,
  Day,
  DayPlan,
  Employee,
  Instant,
  LoginReply,
  OpenTakeovers,
  ServiceCatalogItem,
  Snapshot,
  StoredState,
  Takeover,
  TakeoverRequest,
  Task,
  Thing,
  Tokens,
} from '@social-care-shift/core';
import type { GatewayError } from './gatewayError';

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

/** What the gateway itself has said of each item of a request. */
export interface Answer {
  acknowledged: string[];
  /** By item id. */
  failures: Map<string, GatewayError>;
  cursor?: string;
}

/** The gateway as one signed-in employee sees it. */
export interface GatewayApi {
  checkHealth(): Promise<void>;
  getEmployee(): Promise<Employee>;
  getTime(): Promise<Instant>;
  /** Like `send`, these two fail as `restored` if the gateway never issued `cursor`. */
  getDay(date: Day, cursor?: string, signal?: AbortSignal): Promise<DayPlan>;
  getState(thing: Thing, cursor?: string, signal?: AbortSignal): Promise<StoredState>;
  getCatalogue(signal?: AbortSignal): Promise<ServiceCatalogItem[]>;
  getTasks(signal?: AbortSignal): Promise<Task[]>;
  /** Rejects unless the gateway has answered for each of these very items. */
  send(items: Snapshot[], cursor?: string, signal?: AbortSignal): Promise<Answer>;
  getOpenTakeovers(): Promise<OpenTakeovers>;
  takeOver(request: TakeoverRequest): Promise<Takeover>;
  getTakeover(id: string): Promise<Takeover>;
  getThreads(): Promise<ChatThread[]>;
  getMessages(threadId: string, before?: string): Promise<ChatMessage[]>;
  tokens(): Tokens;
  /** Carries the current access token. */
  chatUrl(): string;
  /** Callers at the same time share one refresh. */
  renewTokens(): Promise<void>;
  logout(): Promise<void>;
}
