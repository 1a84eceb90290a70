import type { Schemas } from '@/types/schemas';

export type ImportPreview = Schemas['ImportPreviewResponse'];
export type ImportColumn = Schemas['ImportColumnResponse'];
export type ImportRow = Schemas['ImportRowResponse'];
export type ImportResult = Schemas['ImportResultResponse'];
export type ImportLink = Schemas['ImportLinkResponse'];
export type ImportMapping = Schemas['ImportMapping'];
export type ImportColumnMapping = Schemas['ImportColumnMapping'];
export type ImportSwing = Schemas['ImportSwing'];
export type ImportField = ImportColumnMapping['field'];
