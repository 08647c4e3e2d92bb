import type { Schemas } from './types';

export type Draft = Schemas['DraftResponse'];
export type DraftContent = Schemas['DraftContent'];
export type DraftVersion = Schemas['DraftVersionResponse'];
export type CitationIssue = Schemas['CitationIssue'];
export type CitationReport = Schemas['CitationReport'];
export type ReferenceEntry = Schemas['ReferenceEntry'];
export type ReferenceLists = Schemas['ReferenceLists'];
export type ReferenceStyle = keyof ReferenceLists;
