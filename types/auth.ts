import type { Schemas } from '@/types/schemas';

export type User = Schemas['UserResponse'];
export type Session = Schemas['SessionResponse'];
export type LoginRequest = Schemas['LoginRequest'];
export type CodeRequest = Schemas['CodeRequest'];
export type CodeVerificationRequest = Schemas['CodeVerificationRequest'];
