import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, 'invalidEmail')
    .pipe(z.email('invalidEmail'));

const newPasswordSchema = z
    .string()
    .min(MIN_PASSWORD_LENGTH, 'weakPassword')
    .max(MAX_PASSWORD_LENGTH, 'tooLong');

export const passwordResetSchema = z.object({ email: emailSchema });

export const signInSchema = z.object({
    email: emailSchema,
    password: z.string().min(1, 'required'),
});

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const passwordChangeSchema = z.object({
    currentPassword: signInSchema.shape.password,
    newPassword: newPasswordSchema,
});
