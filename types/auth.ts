import type { Schemas } from '@/types/schemas';

export type User = Schemas['UserResponse'];
export type Session = Schemas['SessionResponse'];
export type LoginRequest = Schemas['LoginRequest'];
export type CodeRequest = Schemas['CodeRequest'];
export type CodeVerificationRequest = Schemas['CodeVerificationRequest'];
export type PasswordRequest = Schemas['PasswordRequest'];
export type PasswordStatus = Schemas['PasswordStatusResponse'];
export type ProfileRequest = Schemas['ProfileRequest'];
