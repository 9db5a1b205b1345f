import * as z from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

export const newPasswordSchema = z
  .object({
    password: z
      .string()
      .refine(
        (password) => [...password.normalize('NFC')].length >= MIN_PASSWORD_LENGTH,
        `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
      ),
    confirmation: z.string(),
  })
  .refine(({ password, confirmation }) => password === confirmation, {
    path: ['confirmation'],
    error: "The passwords don't match.",
  });
