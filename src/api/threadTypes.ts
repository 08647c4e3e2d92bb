import type { Schemas } from './types';

export type Thread = Schemas['ThreadResponse'];
export type Message = Schemas['MessageResponse'];
export type Scope = Schemas['Scope'];
export type AnswerEvent = Schemas['AnswerEvent'];
export type AnswerStage = Schemas['AnswerStage'];
export type SearchSummary = Schemas['SearchSummary'];
